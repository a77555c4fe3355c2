import type { Area } from 'react-easy-crop';
import { DeviceError } from '../../src/ports/device-error';
import type { PickedFile } from '../../src/ports/pick-file';
import {
  CROPPED_IMAGE_PIXELS,
  type ImageSource,
  MAX_PHOTO_PIXELS,
  type PickImage,
  type TakePhoto,
} from '../../src/ports/pick-image';
import { openFileChooser, toPickedFile } from './pick-file';

export const pickImage: PickImage = (source) =>
  chooseImage(source, async (image) => {
    const { openCropDialog } = await import('./CropDialog');
    const area = await openCropDialog(image.src);
    return area && cropImage(image, area);
  });

export const takePhoto: TakePhoto = () => chooseImage('camera', downscalePhoto);

/** `convertImage` resolves to undefined if the user cancels. */
async function chooseImage(
  source: ImageSource,
  convertImage: (image: HTMLImageElement) => Promise<File | undefined>,
): Promise<PickedFile | undefined> {
  const file = await openFileChooser({
    accept: 'image/*',
    ...(source === 'camera' && { capture: 'environment' }),
  });
  if (!file) return undefined;

  const image = Object.assign(new Image(), { src: URL.createObjectURL(file) });
  try {
    await image.decode().catch((cause: unknown) => {
      throw new DeviceError("We can't read that picture. Choose a JPEG, PNG or WebP file.", { cause });
    });
    const convertedFile = await convertImage(image);
    return convertedFile && toPickedFile(convertedFile);
  } finally {
    URL.revokeObjectURL(image.src);
  }
}

/** Any part of `area` outside the image stays transparent. */
async function cropImage(image: HTMLImageElement, area: Area): Promise<File> {
  const canvas = drawArea(image, area, CROPPED_IMAGE_PIXELS);
  return new File([await canvas.convertToBlob()], 'picture.png', { type: 'image/png' });
}

async function downscalePhoto(image: HTMLImageElement): Promise<File> {
  const area = { x: 0, y: 0, width: image.naturalWidth, height: image.naturalHeight };
  const blob = await drawArea(image, area, MAX_PHOTO_PIXELS).convertToBlob({ type: 'image/jpeg' });
  return new File([blob], 'photo.jpg', { type: blob.type });
}

/** Draws `area` of `image`, scaled down so that its longer side is at most `maxPixels`. */
function drawArea(image: HTMLImageElement, area: Area, maxPixels: number): OffscreenCanvas {
  const scale = Math.min(1, maxPixels / Math.max(area.width, area.height));
  const canvas = new OffscreenCanvas(Math.round(area.width * scale), Math.round(area.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.scale(scale, scale);
  context.drawImage(image, -area.x, -area.y);
  return canvas;
}
