import { z } from 'zod';
import { API_BASE } from '../endpoint';

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** Images are served by our own server, so opening a shop never calls a third-party host. */
export const imageUrl = z
  .string()
  .regex(new RegExp(`^${getImageUrl(UUID_PATTERN, UUID_PATTERN)}$`), 'Upload the picture first.');

/** Each image is stored at two sizes: `small` for lists and cards, `large` for the product page. */
export const IMAGE_SIZES = ['small', 'large'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

export function getImageUrl(storeId: string, imageId: string): string {
  return `${API_BASE}/stores/${storeId}/images/${imageId}`;
}

export function getImageId(url: string): string {
  return url.slice(url.lastIndexOf('/') + 1);
}
