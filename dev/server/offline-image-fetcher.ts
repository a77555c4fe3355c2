import { Refusal } from '@grocer/core/refusal';
import type { ImageFetcher } from '@grocer/server/ports';

/** Refuses every URL, because the demo and the tests call no outside host. */
export const offlineImageFetcher: ImageFetcher = {
  fetch: () => Promise.reject(new Refusal('forbidden', "The demo doesn't fetch pictures from other sites.")),
};
