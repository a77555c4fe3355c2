import { randomUUID } from 'node:crypto';
import { after, type Clock, DAY } from '@grocer/core/clock';
import type { Money } from '@grocer/core/money';
import type { ChargeKey } from '@grocer/server/features/billing/queues';
import type { PaymentGateway } from '@grocer/server/payment-gateway';
import { type ChargeStore, openChargeStore } from './charge-store';
import { type GatewayFaults, NO_FAULTS } from './faults';
import { addRefund, createMerchantApi } from './merchant-api';

export const HOLD_LIFETIME_MS = 7 * DAY;

/** Acts as the shopper or their bank. */
export interface CardholderActions {
  /** Submits the payment page without an outcome yet. From then on the page cannot be expired. */
  startPayment: (chargeId: string) => Promise<void>;
  /** Places the hold, unless the payment page has expired. */
  approvePayment: (chargeId: string) => Promise<void>;
  expireHold: (chargeId: string) => Promise<void>;
  failRefunds: (chargeId: string) => Promise<void>;
}

/** Takes back a captured payment without going through the server. */
export interface ReversalActions {
  refundInDashboard: (chargeId: string, amount: Money) => Promise<void>;
  /** Opens a dispute that moves no money. */
  openInquiry: (chargeId: string) => Promise<void>;
  /** Opens a dispute, or escalates the inquiry, and withdraws the captured amount. */
  chargeBack: (chargeId: string) => Promise<void>;
  winDispute: (chargeId: string) => Promise<void>;
}

/** A card processor that moves no money. */
export interface FakeGateway extends CardholderActions, ReversalActions {
  port: PaymentGateway;
  faults: GatewayFaults;
  close: () => Promise<void>;
  getCharge: ChargeStore['get'];
}

interface FakeGatewayOptions {
  databaseUrl: string;
  /** Where `createPaymentPageRoutes` is mounted. */
  pageUrl: string;
  clock: Clock;
  onNotification: (chargeKey: ChargeKey) => Promise<void>;
}

export async function openFakeGateway(options: FakeGatewayOptions): Promise<FakeGateway> {
  const charges = await openChargeStore(options.databaseUrl);
  const faults = { ...NO_FAULTS };

  async function updateAndNotify(
    ...[chargeId, getChanges]: Parameters<ChargeStore['update']>
  ): Promise<void> {
    const { storeId } = await charges.update(chargeId, getChanges);
    await Promise.all(
      Array.from({ length: faults.notificationCount }, () => options.onNotification({ storeId, chargeId })),
    );
  }

  function setDispute(chargeId: string, { isChargedBack }: { isChargedBack: boolean }): Promise<void> {
    return updateAndNotify(chargeId, ({ status, capturedAmount: amount }) =>
      status === 'captured'
        ? { dispute: { id: chargeId, amount, chargedBack: isChargedBack ? amount : 0 } }
        : {},
    );
  }

  return {
    port: createMerchantApi(charges, faults, options.pageUrl),
    faults,
    close: charges.close,
    getCharge: charges.get,
    startPayment: (chargeId) =>
      updateAndNotify(chargeId, ({ status }) => (status === 'pending' ? { status: 'processing' } : {})),
    approvePayment(chargeId) {
      const holdExpiresAt = after(options.clock.now(), HOLD_LIFETIME_MS).toISOString();
      return updateAndNotify(chargeId, ({ status }) =>
        status === 'pending' || status === 'processing' ? { status: 'held', holdExpiresAt } : {},
      );
    },
    expireHold: (chargeId) =>
      updateAndNotify(chargeId, ({ status }) => (status === 'held' ? { status: 'cancelled' } : {})),
    failRefunds: (chargeId) =>
      updateAndNotify(chargeId, ({ refunds }) => ({
        refunds: refunds.map((refund) => ({ ...refund, status: 'failed' })),
      })),
    refundInDashboard: (chargeId, amount) =>
      updateAndNotify(chargeId, (charge) =>
        addRefund(charge, { refundId: randomUUID(), amount, isExternal: true }),
      ),
    openInquiry: (chargeId) => setDispute(chargeId, { isChargedBack: false }),
    chargeBack: (chargeId) => setDispute(chargeId, { isChargedBack: true }),
    winDispute: (chargeId) => setDispute(chargeId, { isChargedBack: false }),
  };
}
