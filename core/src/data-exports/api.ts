import { z } from 'zod';
import { dateRange } from '../date-range';
import { download, endpoint } from '../endpoint';
import { id } from '../fields';
import { OWNERS } from '../team/roles';

export const dataExportsApi = {
  products: endpoint({
    summary: "Export every product, with one branch's stock, as a CSV file that can be imported again",
    method: 'GET',
    path: '/stores/:storeId/exports/products',
    access: OWNERS,
    input: z.object({ branchId: id.optional() }),
    output: download,
  }),
  orders: endpoint({
    summary: 'Export the orders placed in a date range as CSV, one row per order',
    method: 'GET',
    path: '/stores/:storeId/exports/orders',
    access: OWNERS,
    input: dateRange,
    output: download,
  }),
  orderItems: endpoint({
    summary: 'Export the orders placed in a date range as CSV, one row per item',
    method: 'GET',
    path: '/stores/:storeId/exports/order-items',
    access: OWNERS,
    input: dateRange,
    output: download,
  }),
  stockMoves: endpoint({
    summary: 'Export the stock movements in a date range as CSV, by branch and product',
    method: 'GET',
    path: '/stores/:storeId/exports/stock-moves',
    access: OWNERS,
    input: dateRange,
    output: download,
  }),
};
