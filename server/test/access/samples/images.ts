import { getImageId } from '@grocer/core/images/image-url';
import { createImageFile, uploadImage } from '../../support/images';
import { type Samples, staff } from '../sample';

export const samples: Samples = {
  upload: { who: staff, args: async () => ({ file: await createImageFile() }) },
  get: { who: 'public', args: async (shop) => ({ imageId: getImageId(await uploadImage(shop.owner)) }) },
};
