import { imagesApi } from '@grocer/core/images/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { deleteExpiredImages } from './delete-expired-images';
import { getImage } from './get-image';
import { uploadImage } from './upload-image';

export const images: Feature = {
  routes: [route(imagesApi.upload, uploadImage), route(imagesApi.get, getImage)],
  sweeps: [deleteExpiredImages],
};
