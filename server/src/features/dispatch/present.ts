import type { Shift } from '@grocer/core/dispatch/api';
import type { DispatchOrder } from '@grocer/core/dispatch/draft';
import type { OrderRow } from '../../db/tables/orders';
import type { ShiftRow } from '../../db/tables/shifts';

export function toDispatchOrder(row: OrderRow): DispatchOrder {
  return { ...row, slotStartsAt: row.slotStartsAt.toISOString(), slotEndsAt: row.slotEndsAt.toISOString() };
}

export function toShift(row: ShiftRow): Shift {
  return { ...row, startedAt: row.startedAt.toISOString() };
}
