import ImagePicker, { type Image, type PickerErrorCode } from 'react-native-image-crop-picker';
import { DeviceError } from '../../src/ports/device-error';
import type { PickedFile } from '../../src/ports/pick-file';
import {
  CROPPED_IMAGE_PIXELS,
  MAX_PHOTO_PIXELS,
  type PickImage,
  type TakePhoto,
} from '../../src/ports/pick-image';
import { toPickedFile } from './pick-file';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  cropping: true,
  width: CROPPED_IMAGE_PIXELS,
  height: CROPPED_IMAGE_PIXELS,
  // The server cannot decode HEIC, which is the default format of an iPhone's camera.
  forceJpg: true,
  cropperToolbarTitle: 'Crop picture',
  cropperChooseText: 'Use picture',
} as const;

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: MAX_PHOTO_PIXELS,
  compressImageMaxHeight: MAX_PHOTO_PIXELS,
  compressImageQuality: 0.8,
} as const;

const ERROR_MESSAGES: Partial<Record<PickerErrorCode, string>> = {
  E_NO_LIBRARY_PERMISSION: 'Allow access to your photos in Settings, then try again.',
  E_NO_CAMERA_PERMISSION: 'Allow access to the camera in Settings, then try again.',
  E_NO_IMAGE_DATA_FOUND: "We can't read that picture. Choose another one.",
};

export const pickImage: PickImage = (source) =>
  readPickerResult(
    source === 'camera' ? ImagePicker.openCamera(PICKER_OPTIONS) : ImagePicker.openPicker(PICKER_OPTIONS),
  );

export const takePhoto: TakePhoto = () => readPickerResult(ImagePicker.openCamera(PHOTO_OPTIONS));

async function readPickerResult(result: Promise<Image>): Promise<PickedFile | undefined> {
  try {
    const { path, mime } = await result;
    // Android returns a file URL, and iOS a bare path.
    const uri = path.startsWith('/') ? `file://${path}` : path;
    return toPickedFile({ uri, name: path.slice(path.lastIndexOf('/') + 1), type: mime });
  } catch (error) {
    const { code } = error as { code: PickerErrorCode };
    if (code === 'E_PICKER_CANCELLED') return undefined;
    const message = ERROR_MESSAGES[code];
    throw message ? new DeviceError(message, { cause: error }) : error;
  }
}
