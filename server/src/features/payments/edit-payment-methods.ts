import type { Input, Output } from '@grocer/core/endpoint';
import type { PaymentMethod, paymentsApi } from '@grocer/core/payments/api';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, not, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found, one } from '../../db/rows';
import { type PaymentMethodRow, paymentMethods } from '../../db/tables/payment-methods';
import { transact, type Tx } from '../../db/transact';
import { refuseDuplicate } from '../../db/violations';
import { announceChange } from '../../live/publish';
import { requireConnectedAccount } from '../cards/accounts/account-rows';
import { createCardUnavailableRefusal, isAccountHealthy } from '../cards/gateway-health';
import { lockStore } from '../stores/lock-store';
import { presentPaymentMethod } from './list-payment-methods';

const MAX_METHOD_COUNT = 30;

const refuseDuplicateLabel = refuseDuplicate(
  'payment_methods_label',
  'Another payment method has this name.',
  'label',
);

export function createPaymentMethod(
  ctx: MemberContext,
  { enabled = true, ...fields }: Input<typeof paymentsApi.createMethod>,
): Promise<PaymentMethod> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    if ((await tx.$count(paymentMethods, matchMethods(ctx))) >= MAX_METHOD_COUNT) {
      throw new Refusal('limit_reached', `A store has at most ${MAX_METHOD_COUNT} payment methods.`);
    }
    const rows = await tx
      .insert(paymentMethods)
      .values({ ...fields, storeId, kind: 'custom', enabled })
      .returning()
      .catch(refuseDuplicateLabel);
    announceChange(tx, storeId, 'payment-methods');
    return presentPaymentMethod(ctx, one(rows));
  });
}

export async function updatePaymentMethod(
  ctx: MemberContext,
  { methodId, ...changes }: Input<typeof paymentsApi.updateMethod>,
): Promise<PaymentMethod> {
  const method = await findMethod(ctx, methodId);
  const enablesCard = method.kind === 'card' && changes.enabled === true;
  if (enablesCard) await checkGatewayAccount(ctx);
  const gatewayFailing = method.gatewayFailing && !enablesCard;

  return transact(ctx, async (tx) => {
    if (enablesCard) {
      // The account may have been disconnected during `checkGatewayAccount`.
      await lockStore(tx, ctx.store.id);
      await requireConnectedAccount(tx, ctx.store.id);
    }
    return presentPaymentMethod(ctx, await saveMethod(tx, ctx, methodId, { ...changes, gatewayFailing }));
  });
}

export async function deletePaymentMethod(
  ctx: MemberContext,
  { methodId }: Input<typeof paymentsApi.deleteMethod>,
): Promise<Output<typeof paymentsApi.deleteMethod>> {
  const method = await findMethod(ctx, methodId);
  if (method.kind !== 'custom') throw new Refusal('wrong_state', 'This method can only be switched off.');
  await transact(ctx, (tx) => saveMethod(tx, ctx, methodId, { archived: true, enabled: false }));
  return {};
}

async function checkGatewayAccount(ctx: MemberContext): Promise<void> {
  const account = await requireConnectedAccount(ctx.db, ctx.store.id);
  if (!(await isAccountHealthy(ctx, account))) throw createCardUnavailableRefusal();
}

async function findMethod(ctx: MemberContext, methodId: string): Promise<PaymentMethodRow> {
  const condition = matchMethods(ctx, eq(paymentMethods.id, methodId));
  return found(await ctx.db.select().from(paymentMethods).where(condition), 'payment method');
}

async function saveMethod(
  tx: Tx,
  ctx: MemberContext,
  methodId: string,
  changes: Partial<PaymentMethodRow>,
): Promise<PaymentMethodRow> {
  const rows = await tx
    .update(paymentMethods)
    .set(changes)
    .where(matchMethods(ctx, eq(paymentMethods.id, methodId)))
    .returning()
    .catch(refuseDuplicateLabel);
  announceChange(tx, ctx.store.id, 'payment-methods');
  return found(rows, 'payment method');
}

function matchMethods({ store }: MemberContext, condition?: SQL): SQL | undefined {
  return and(eq(paymentMethods.storeId, store.id), not(paymentMethods.archived), condition);
}
