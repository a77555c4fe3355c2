import type { Session } from '@grocer/core/auth/api';
import type { Clock } from '@grocer/core/clock';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';
import { requiredContext } from '../required-context';
import type { BarcodeCameraComponent } from './barcode-camera';
import type { DateTimeInputProps } from './date-time-input';
import type { LocationPort } from './location';
import type { MapSurfaceProps } from './map';
import type { StartMonitor } from './monitor';
import type { Navigators } from './navigators';
import type { PickFile } from './pick-file';
import type { PickImage, TakePhoto } from './pick-image';
import type { PrintHtml } from './print-html';
import type { PushPort } from './push';
import type { SaveFile } from './save-file';
import type { ShareLink } from './share-link';

/** One value in the safest place that the platform has. */
export interface SecretStore {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** Everything that differs between phone, web and development. An entry point chooses each one. */
export interface AppPorts {
  serverUrl: string;
  clock: Clock;
  storage: AsyncStorage;
  secret: SecretStore;
  /** Reports each time the device gains or loses its network, until the returned function is called. */
  watchNetwork: (onChange: (connected: boolean) => void) => () => void;
  pickImage: PickImage;
  takePhoto: TakePhoto;
  pickFile: PickFile;
  saveFile: SaveFile;
  printHtml: PrintHtml;
  shareLink: ShareLink;
  location: LocationPort;
  /** Plays the new-order chime once. It lasts about a second. */
  playAlert: () => void;
  /** Without one, notices are shown only while the app is open. */
  push?: PushPort | undefined;
  BarcodeCamera: BarcodeCameraComponent;
  startMonitor: StartMonitor;
  /** May suspend while its code loads, and throws if the map cannot start. Use it through `MapView`. */
  MapSurface: ComponentType<MapSurfaceProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  navigators: Navigators;
  /** Further ways to sign in, shown under the form. */
  OtherSignIn?: ComponentType<{ onSession: (session: Session) => Promise<void> }>;
}

export const [PortsContext, usePorts] = requiredContext<AppPorts>('ports');
