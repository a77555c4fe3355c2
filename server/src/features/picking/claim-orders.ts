import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import { isPicked, STATUS_LABELS } from '@grocer/core/orders/status';
import { type Page, wholeList } from '@grocer/core/page';
import type { pickingApi } from '@grocer/core/picking/api';
import { isClaimed, MAX_WALK_ORDERS } from '@grocer/core/picking/walk';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isClaimedBy } from '../../db/order-conditions';
import { type OrderRow, orders } from '../../db/tables/orders';
import { transact, type Tx } from '../../db/transact';
import { advanceLockedOrder } from '../orders/advance-order';
import { lockOrder } from '../orders/find-order';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';
import { lockMembership } from '../stores/lock-membership';

interface Claim {
  pickerName: string;
  takeOver: boolean;
}

export function claimOrders(
  ctx: MemberContext,
  { orderIds, takeOver = false }: Input<typeof pickingApi.claim>,
): Promise<Page<Order>> {
  return transact(ctx, async (tx) => {
    const pickerName = await lockPicker(tx, ctx);
    const lockedOrders: OrderRow[] = [];
    for (const orderId of new Set(orderIds.toSorted())) lockedOrders.push(await lockOrder(tx, ctx, orderId));

    const claimedOrders: Order[] = [];
    for (const order of lockedOrders) {
      const claimedOrder = await claimLockedOrder(tx, ctx, order, { pickerName, takeOver });
      claimedOrders.push(await presentOrder(tx, ctx, claimedOrder));
    }
    checkWalk(await listCrates(tx, ctx));
    return wholeList(claimedOrders);
  });
}

/** Locks an order for a change by its picker. An order that has no picker is claimed for the caller. */
export async function lockOrderForPicking(tx: Tx, ctx: MemberContext, orderId: string): Promise<OrderRow> {
  const pickerName = await lockPicker(tx, ctx);
  return claimLockedOrder(tx, ctx, await lockOrder(tx, ctx, orderId), { pickerName, takeOver: false });
}

export function refuseOtherPickersOrder({ userId }: MemberContext, order: OrderRow): void {
  if (isClaimed(order) && order.pickerId !== userId) {
    throw new Refusal('in_use', `${order.pickerName} is already picking order #${order.number}.`);
  }
}

/** Matches the orders that the caller has claimed. */
export function isInWalk({ store, userId }: MemberContext): SQL | undefined {
  return and(eq(orders.storeId, store.id), isClaimedBy(userId));
}

/** Serializes one picker's claims, so that no two get the same crate number. Returns the picker's name. */
async function lockPicker(tx: Tx, ctx: MemberContext): Promise<string> {
  return (await lockMembership(tx, ctx.store.id, ctx.userId)).name;
}

async function claimLockedOrder(
  tx: Tx,
  ctx: MemberContext,
  order: OrderRow,
  { pickerName, takeOver }: Claim,
): Promise<OrderRow> {
  if (isPicked(order.status)) {
    throw new Refusal(
      'wrong_state',
      `Order #${order.number} is already ${STATUS_LABELS[order.status].toLowerCase()}.`,
    );
  }
  if (isClaimed(order) && order.pickerId === ctx.userId) return order;
  if (!takeOver) refuseOtherPickersOrder(ctx, order);

  const acceptedOrder =
    order.status === 'new' ? await advanceLockedOrder(tx, ctx, order, { status: 'preparing' }) : order;
  const usedNumbers = new Set((await listCrates(tx, ctx)).map((crate) => crate.crateNumber));
  let crateNumber = 1;
  while (usedNumbers.has(crateNumber)) crateNumber += 1;
  return changeOrder(tx, ctx, acceptedOrder, {
    kind: 'picking',
    note: isClaimed(order) ? 'Picking taken over' : 'Picking started',
    set: { pickerId: ctx.userId, pickerName, crateNumber, bagCount: null },
  });
}

function listCrates(tx: Tx, ctx: MemberContext): Promise<Pick<OrderRow, 'crateNumber' | 'branchId'>[]> {
  return tx
    .select({ crateNumber: orders.crateNumber, branchId: orders.branchId })
    .from(orders)
    .where(isInWalk(ctx));
}

function checkWalk(crates: Pick<OrderRow, 'branchId'>[]): void {
  if (crates.length > MAX_WALK_ORDERS) {
    throw new Refusal('limit_reached', `You can pick at most ${MAX_WALK_ORDERS} orders in one walk.`);
  }
  if (new Set(crates.map((crate) => crate.branchId)).size > 1) {
    throw new Refusal('wrong_state', "One walk can't have orders from two branches.");
  }
}
