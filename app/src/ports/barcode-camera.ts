import type { ComponentType } from 'react';

export interface BarcodeCameraProps {
  /** Called for every analysed frame that contains a barcode, so the same code repeats. */
  onRead: (code: string) => void;
  /** Permission is denied, or the camera cannot start. */
  onUnavailable: () => void;
}

/** A viewfinder that fills its parent. It requests the camera permission when it mounts. */
export type BarcodeCameraComponent = ComponentType<BarcodeCameraProps>;

export const BARCODE_READ_INTERVAL_MS = 200;
