import { api } from '@grocer/core/api';
import type { Person } from '@grocer/dev/fixtures/person';
import sharp, { type Sharp } from 'sharp';

export const createImage = (width = 8, height = 8, background = '#cc3311') =>
  sharp({ create: { width, height, channels: 4, background } }).png();

export const createImageFile = async (image: Sharp = createImage()) =>
  new File([new Uint8Array(await image.toBuffer())], 'picture');

/** Returns the URL of a new image in the store of `person`. */
export async function uploadImage(person: Person, image?: Sharp) {
  return (await person.call(api.images.upload, { file: await createImageFile(image) })).url;
}
