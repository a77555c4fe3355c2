import type { Area } from 'react-easy-crop';
import { DeviceError } from '../../src/ports/device-error';
import { CROPPED_IMAGE_PIXELS, type PickImage } from '../../src/ports/pick-image';
import { openFileChooser, toPickedFile } from './pick-file';

export const pickImage: PickImage = async (source) => {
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
    const { openCropDialog } = await import('./CropDialog');
    const area = await openCropDialog(image.src);
    return area && toPickedFile(await cropImage(image, area));
  } finally {
    URL.revokeObjectURL(image.src);
  }
};

/** Any part of `area` outside the image stays transparent. */
async function cropImage(image: HTMLImageElement, area: Area): Promise<File> {
  const sideLength = Math.min(area.width, CROPPED_IMAGE_PIXELS);
  const scale = sideLength / area.width;
  const canvas = new OffscreenCanvas(sideLength, sideLength);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.scale(scale, scale);
  context.drawImage(image, -area.x, -area.y);
  return new File([await canvas.convertToBlob()], 'picture.png', { type: 'image/png' });
}
