import { CARD_UNAVAILABLE_MESSAGE } from '@grocer/core/cards/charge';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, ne } from 'drizzle-orm';
import type { Services } from '../../context';
import type { GatewayAccountRow } from '../../db/tables/cards';
import { type PaymentMethodRow, paymentMethods } from '../../db/tables/payment-methods';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import type { PaymentGateway } from '../../payment-gateway';
import { findConnectedAccount } from './accounts/account-rows';
import { requireApiKey } from './accounts/credentials';

export function createCardUnavailableRefusal(): Refusal {
  return new Refusal('payment_unavailable', CARD_UNAVAILABLE_MESSAGE, 'paymentMethodId');
}

export function requireGateway({ paymentGateway }: Services): PaymentGateway {
  if (!paymentGateway) throw createCardUnavailableRefusal();
  return paymentGateway;
}

export function isMethodAvailable({ paymentGateway }: Services, method: PaymentMethodRow): boolean {
  return method.kind !== 'card' || (paymentGateway !== undefined && !method.gatewayFailing);
}

export async function setGatewayFailing(
  { db }: Services,
  storeId: string,
  gatewayFailing: boolean,
): Promise<void> {
  await transact({ db }, async (tx) => {
    const { rowCount } = await tx
      .update(paymentMethods)
      .set({ gatewayFailing })
      .where(
        and(
          eq(paymentMethods.storeId, storeId),
          eq(paymentMethods.kind, 'card'),
          ne(paymentMethods.gatewayFailing, gatewayFailing),
        ),
      );
    if (rowCount) announceChange(tx, storeId, 'payment-methods');
  });
}

export async function isAccountHealthy(services: Services, account: GatewayAccountRow): Promise<boolean> {
  try {
    await requireGateway(services).checkAccount(requireApiKey(services, account));
    return true;
  } catch (error) {
    services.log.warn({ err: error, storeId: account.storeId }, 'PaymentGateway.checkAccount failed');
    return false;
  }
}

/** Hides or restores a store's card method, according to whether its gateway account responds. */
export async function probeGateway(services: Services, storeId: string): Promise<void> {
  const account = await findConnectedAccount(services.db, storeId);
  if (account) await setGatewayFailing(services, storeId, !(await isAccountHealthy(services, account)));
}

export async function probeFailingGateways(services: Services): Promise<void> {
  const methods = await services.db
    .select()
    .from(paymentMethods)
    .where(and(paymentMethods.gatewayFailing, paymentMethods.enabled));
  for (const { storeId } of methods) await probeGateway(services, storeId);
}
