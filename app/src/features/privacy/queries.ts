import type { Args } from '@grocer/core/endpoint';
import type { Page } from '@grocer/core/page';
import { type DeletionBlocker, privacyApi } from '@grocer/core/privacy/api';
import { useAction } from '../../data/use-action';
import { useDownload } from '../../data/use-download';
import { type Query, useQuery } from '../../data/use-query';
import { useSession } from '../../data/session';
import { usePorts } from '../../ports/ports';

export function useDeletionBlockers(): Query<Page<DeletionBlocker>> {
  return useQuery(
    privacyApi.listDeletionBlockers,
    {},
    { refetchOn: ['wallet', 'orders', 'charges', 'team', 'runs', 'store'] },
  );
}

export function useExportData(): () => Promise<void> {
  const download = useDownload(privacyApi.exportData);
  return () => download({});
}

/** Deletes the account, and then clears this device as signing out does. */
export function useDeleteAccount(): (args: Args<typeof privacyApi.deleteAccount>) => Promise<void> {
  const deleteAccount = useAction(privacyApi.deleteAccount);
  const { end } = useSession();
  const { push } = usePorts();
  return async (args) => {
    await deleteAccount(args);
    await Promise.allSettled([push?.unsubscribe()]);
    await end();
  };
}
