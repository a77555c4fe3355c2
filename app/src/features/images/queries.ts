import { imagesApi } from '@grocer/core/images/api';
import { type Action, useAction } from '../../data/use-action';

export function useUploadImage(): Action<typeof imagesApi.upload> {
  return useAction(imagesApi.upload);
}
