import type { Shift } from '@grocer/core/dispatch/api';
import type { DispatchOrder } from '@grocer/core/dispatch/draft';
import type { OrderRow } from '../../db/tables/orders';
import type { ShiftRow } from '../../db/tables/shifts';
import { toDeliveryOrder } from '../runs/delivery-order';

export function toDispatchOrder(row: OrderRow): DispatchOrder {
  return {
    ...toDeliveryOrder(row),
    slotStartsAt: row.slotStartsAt.toISOString(),
    slotEndsAt: row.slotEndsAt.toISOString(),
  };
}

export function toShift(row: ShiftRow): Shift {
  return { ...row, startedAt: row.startedAt.toISOString() };
}
