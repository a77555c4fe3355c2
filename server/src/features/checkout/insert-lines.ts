import type { LinePrice } from '@grocer/core/checkout/price-order';
import { inserter } from '../../db/inserter';
import { type OrderItemRow, orderItems, type OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import type { FrozenLine } from './freeze-lines';

const insertItems = inserter(orderItems);

export function insertLines(
  tx: Tx,
  { storeId, id: orderId }: OrderRow,
  lines: (FrozenLine & LinePrice)[],
): Promise<OrderItemRow[]> {
  return insertItems(
    tx,
    lines.map((line) => ({
      ...line,
      storeId,
      orderId,
      suppliedQty: line.qty,
      billedQty: line.qty,
      estimatedTotal: line.total,
    })),
  );
}
