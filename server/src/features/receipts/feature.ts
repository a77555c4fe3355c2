import { receiptsApi } from '@grocer/core/receipts/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { MAIL_CONCURRENCY } from '../../mail/send-mail';
import { mailReceiptQueue } from '../billing/queues';
import { listReceipts } from './list-receipts';
import { mailReceipt } from './mail-receipt';
import { printReceipt } from './print-receipt';

export const receipts: Feature = {
  routes: [route(receiptsApi.list, listReceipts), route(receiptsApi.print, printReceipt)],
  jobs: [{ ...mailReceiptQueue, concurrency: MAIL_CONCURRENCY, run: mailReceipt }],
};
