import type { PickedFile } from './pick-file';

export const CROPPED_IMAGE_PIXELS = 1200;

export type ImageSource = 'library' | 'camera';

/** Lets the user pick a picture and crop it to a square. Resolves to undefined if the user cancels. */
export type PickImage = (source: ImageSource) => Promise<PickedFile | undefined>;

export const MAX_PHOTO_PIXELS = 1200;

/** Opens the camera, with no crop step. The longer side is at most `MAX_PHOTO_PIXELS`. Undefined if cancelled. */
export type TakePhoto = () => Promise<PickedFile | undefined>;
