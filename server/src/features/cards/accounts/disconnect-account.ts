import type { GatewayStatus } from '@grocer/core/cards/account';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { gatewayAccounts } from '../../../db/tables/cards';
import { paymentMethods } from '../../../db/tables/payment-methods';
import { transact, type Tx } from '../../../db/transact';
import { announceChange } from '../../../live/publish';
import { recordAuditEvent } from '../../audit/record-audit-event';
import { lockStore } from '../../stores/lock-store';
import { matchConnectedAccount } from './account-rows';
import { getGatewayStatus } from './get-gateway-status';

export async function disconnectAccount(ctx: MemberContext): Promise<GatewayStatus> {
  await transact(ctx, (tx) => stopCardPayments(tx, ctx));
  return getGatewayStatus(ctx);
}

/** Stops new charges. The credentials remain for existing ones, until `eraseExpiredCredentials` removes them. */
export async function stopCardPayments(tx: Tx, ctx: MemberContext): Promise<void> {
  const storeId = ctx.store.id;
  await lockStore(tx, storeId);
  const { rowCount } = await tx
    .update(gatewayAccounts)
    .set({ disconnectedAt: ctx.clock.now() })
    .where(matchConnectedAccount(storeId));
  if (!rowCount) return;

  await tx
    .update(paymentMethods)
    .set({ enabled: false, gatewayFailing: false })
    .where(and(eq(paymentMethods.storeId, storeId), eq(paymentMethods.kind, 'card')));
  await recordAuditEvent(tx, ctx, { type: 'card_account', action: 'disconnected' });
  announceChange(tx, storeId, 'payment-methods');
}
