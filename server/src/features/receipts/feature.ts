import { receiptsApi } from '@grocer/core/receipts/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { enqueueReceiptMails } from './enqueue-receipt-mails';
import { listReceipts } from './list-receipts';
import { mailReceipt } from './mail-receipt';
import { printReceipt } from './print-receipt';

export const receipts: Feature = {
  routes: [route(receiptsApi.list, listReceipts), route(receiptsApi.print, printReceipt)],
  jobs: [mailReceipt],
  sweeps: [enqueueReceiptMails],
};
