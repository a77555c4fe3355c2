import type { ImageSize } from '@grocer/core/images/image-url';
import { Refusal } from '@grocer/core/refusal';
import sharp, { type ResizeOptions } from 'sharp';

const MAX_MEGAPIXELS = 64;
const MAX_SIDE_PIXELS: Record<ImageSize, number> = { small: 400, large: 1200 };
// sharp would also render SVG, whose cost is not bounded by its size in bytes or pixels.
const ALLOWED_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif']);

export interface EncodedImage extends Record<ImageSize, Buffer> {
  contentType: string;
}

/**
 * Decodes untrusted `bytes` and encodes them again at each size, which drops all metadata.
 * The output is JPEG, or PNG if there is transparency: every phone and mail client decodes both.
 */
export async function encodeImage(bytes: Uint8Array): Promise<EncodedImage> {
  if (bytes.length === 0) refuseUnreadableImage();
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadableImage);
  if (!ALLOWED_FORMATS.has(format)) refuseUnreadableImage();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('too_large', `That picture is too large. The limit is ${MAX_MEGAPIXELS} megapixels.`);
  }

  const { data: pixels, info } = await sharp(bytes, { autoOrient: true })
    .resize(getResizeOptions('large'))
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadableImage);
  const decoded = sharp(pixels, { raw: { width: info.width, height: info.height, channels: info.channels } });
  const outputFormat = (await decoded.stats()).isOpaque ? 'jpeg' : 'png';
  const encodeSize = (size: ImageSize): Promise<Buffer> =>
    decoded.clone().resize(getResizeOptions(size)).toFormat(outputFormat).toBuffer();

  const [small, large] = await Promise.all([encodeSize('small'), encodeSize('large')]);
  return { contentType: `image/${outputFormat}`, small, large };
}

function getResizeOptions(size: ImageSize): ResizeOptions {
  const side = MAX_SIDE_PIXELS[size];
  return { width: side, height: side, fit: 'inside', withoutEnlargement: true };
}

function refuseUnreadableImage(): never {
  throw new Refusal('unreadable_file', "We couldn't read that picture. Use a JPEG, PNG, WebP or GIF.");
}
