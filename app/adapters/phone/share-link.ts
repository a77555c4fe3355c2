import { Share } from 'react-native';
import type { ShareLink } from '../../src/ports/share-link';

export const shareLink: ShareLink = async (url) => {
  // Android ignores the `url` option, so the link is sent as `message`.
  await Share.share({ message: url });
  return 'share-sheet';
};
