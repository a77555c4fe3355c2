import type { ShareLink } from '../../src/ports/share-link';

export const shareLink: ShareLink = async (url) => {
  await navigator.clipboard.writeText(url);
  return 'clipboard';
};
