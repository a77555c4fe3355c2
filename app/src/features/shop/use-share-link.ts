import { showDone } from '../../data/toast';
import { usePorts } from '../../ports/ports';

/** Shares `url`. A copy to the clipboard is invisible, so it is confirmed with a toast. */
export function useShareLink(): (url: string) => Promise<void> {
  const { shareLink } = usePorts();
  return async (url) => {
    if ((await shareLink(url)) === 'clipboard') showDone('Link copied');
  };
}
