import { z } from 'zod';
import { download, endpoint } from '../endpoint';
import { STAFF } from '../team/roles';
import { IMAGE_SIZES } from './image-url';

export const MAX_IMAGE_BYTES = 20_000_000;

export const imagesApi = {
  upload: endpoint({
    summary: 'Upload a picture for a product or the logo. One that is never used is deleted after a week',
    method: 'POST',
    path: '/stores/:storeId/images',
    access: STAFF,
    expensive: true,
    multipart: true,
    maxBodyBytes: MAX_IMAGE_BYTES,
    input: z.object({ file: z.file('Choose a picture.') }),
    output: z.object({ url: z.string() }),
  }),
  get: endpoint({
    summary: 'Get a picture',
    method: 'GET',
    path: '/stores/:storeId/images/:imageId',
    access: 'public',
    input: z.object({ size: z.enum(IMAGE_SIZES).default('large') }),
    output: download,
  }),
};
