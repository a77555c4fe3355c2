import type { cardsApi } from '@grocer/core/cards/api';
import type { Charge } from '@grocer/core/cards/charge';
import type { Input } from '@grocer/core/endpoint';
import { and, eq, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found } from '../../db/rows';
import { cardCharges, type ChargeRow } from '../../db/tables/cards';
import { presentCharge } from './charge-rows';

export async function getCharge(
  ctx: MemberContext,
  { chargeId }: Input<typeof cardsApi.getCharge>,
): Promise<Charge> {
  return presentCharge(await findOwnCharge(ctx, eq(cardCharges.id, chargeId)));
}

export async function getOrderCharge(
  ctx: MemberContext,
  { orderId }: Input<typeof cardsApi.getOrderCharge>,
): Promise<Charge> {
  return presentCharge(await findOrderCharge(ctx, orderId));
}

export function findOrderCharge(ctx: MemberContext, orderId: string): Promise<ChargeRow> {
  return findOwnCharge(ctx, and(eq(cardCharges.orderId, orderId), cardCharges.isCurrent));
}

export async function findOwnCharge(
  { db, store, userId }: MemberContext,
  condition: SQL | undefined,
): Promise<ChargeRow> {
  return found(
    await db
      .select()
      .from(cardCharges)
      .where(and(eq(cardCharges.storeId, store.id), eq(cardCharges.userId, userId), condition)),
    'payment',
  );
}
