import { z } from 'zod';

/** Pictures are served by our own server, so opening a shop never calls on an outside host. */
export const imageUrl = z
  .string()
  .regex(/^\/api\/v1\/stores\/[\da-f-]{36}\/images\/[\da-f-]{36}$/, 'Upload the picture first.');

/** Each picture is kept at two sizes: `small` for lists and cards, `large` for its own page. */
export const IMAGE_SIZES = ['small', 'large'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];
