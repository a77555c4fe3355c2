import type { Services } from '../../context';
import { cardCharges, type ChargeRow } from '../../db/tables/cards';
import type { GatewayCharge, GatewayRefund } from '../../payment-gateway';
import type { ChargeKey } from '../billing/queues';
import { getAccount } from './accounts/account-rows';
import { requireApiKey } from './accounts/credentials';
import { listRefunds, matchCharge } from './charge-rows';
import { probeGateway, requireGateway } from './gateway-health';
import { recordGatewayState } from './record-gateway-state';

const UNPAID_STATE = { capturedAmount: 0, holdExpiresAt: null, refunds: [] };

/**
 * Performs a charge's outstanding operations at the gateway, and records the resulting state.
 * It is idempotent, and safe to run concurrently for the same charge.
 */
export async function syncCharge(services: Services, { storeId, chargeId }: ChargeKey): Promise<void> {
  const [charge] = await services.db
    .select()
    .from(cardCharges)
    .where(matchCharge({ storeId, id: chargeId }));
  if (!charge) return;

  const state = await updateGatewayCharge(services, charge).catch(async (error: unknown) => {
    await probeGateway(services, storeId);
    throw error;
  });
  await recordGatewayState(services, charge, state);
}

async function updateGatewayCharge(services: Services, charge: ChargeRow): Promise<GatewayCharge> {
  const { storeId, id: chargeId, gatewayChargeId, currency, cancelRequested, captureAmount } = charge;
  const shouldExpire = cancelRequested || services.clock.now() >= charge.payBy;
  // Without a `gatewayChargeId` the shopper never received a payment page, so nothing can have been paid.
  if (!gatewayChargeId) return { ...UNPAID_STATE, status: shouldExpire ? 'cancelled' : 'pending' };

  const account = await getAccount(services.db, { storeId, id: charge.accountId });
  if (!account.encryptedCredentials) return getAbandonedState(services, charge);

  const gateway = requireGateway(services);
  const reference = { apiKey: requireApiKey(services, account), chargeId, gatewayChargeId, currency };
  let state = await gateway.confirm(reference);
  if (state.status === 'pending' && shouldExpire) state = await gateway.expire(reference);
  if (state.status === 'held' && cancelRequested) state = await gateway.void(reference);
  if (state.status === 'held' && captureAmount > 0) state = await gateway.capture(reference, captureAmount);
  if (state.status !== 'captured') return state;

  // A refund that the gateway refused is listed only in the response to that call, so responses are merged.
  const refunds = new Map(state.refunds.map((refund) => [refund.refundId, refund]));
  for (const { id, amount, status } of await listRefunds(services.db, charge)) {
    if (status !== 'requested' || refunds.has(id)) continue;
    const response = await gateway.refund(reference, amount, id);
    for (const refund of response.refunds) refunds.set(refund.refundId, refund);
  }
  return { ...state, refunds: [...refunds.values()] };
}

/** Fails the outstanding operations of a charge whose account's credentials were erased, so that staff settle them. */
async function getAbandonedState({ db }: Services, charge: ChargeRow): Promise<GatewayCharge> {
  if (charge.status !== 'captured') return { ...UNPAID_STATE, status: 'cancelled' };
  const refunds = (await listRefunds(db, charge)).map(({ id, status }): GatewayRefund => ({
    refundId: id,
    status: status === 'requested' ? 'failed' : 'succeeded',
  }));
  return { status: 'captured', capturedAmount: charge.captureAmount, holdExpiresAt: null, refunds };
}
