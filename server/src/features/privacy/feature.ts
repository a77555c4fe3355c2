import { privacyApi } from '@grocer/core/privacy/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { deleteAccount } from './delete-account';
import { eraseDeletedAccounts } from './erase-deleted-accounts';
import { exportData } from './export-data';
import { listDeletionBlockers } from './list-deletion-blockers';

export const privacy: Feature = {
  routes: [
    route(privacyApi.exportData, exportData),
    route(privacyApi.listDeletionBlockers, listDeletionBlockers),
    route(privacyApi.deleteAccount, deleteAccount),
  ],
  sweeps: [eraseDeletedAccounts],
};
