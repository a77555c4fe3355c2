import { download, endpoint, nothing } from '../endpoint';
import { pageOf } from '../page';
import { MEMBERS } from '../team/roles';
import { receipt } from './receipt';

export const receiptsApi = {
  list: endpoint({
    summary: "List an order's receipt and credit notes, for staff or its customer",
    method: 'GET',
    path: '/stores/:storeId/orders/:orderId/receipts',
    access: MEMBERS,
    input: nothing,
    output: pageOf(receipt),
  }),
  print: endpoint({
    summary: 'Get a receipt or a credit note as a printable HTML page',
    method: 'GET',
    path: '/stores/:storeId/orders/:orderId/receipts/:receiptId/page',
    access: MEMBERS,
    input: nothing,
    output: download,
  }),
};
