import { sum } from '@grocer/core/decimal';
import type { Money } from '@grocer/core/money';
import type { ChargeReference, GatewayCharge, PaymentGateway } from '@grocer/server/payment-gateway';
import type { ChargeStore, FakeCharge, FakeRefund } from './charge-store';
import { type GatewayFaults, runRead, runWrite } from './faults';

const WEBHOOK = { id: 'fake-webhook', secret: 'unused' };

/** The side of the fake gateway that the server calls. Every `apiKey` selects the same test account. */
export function createMerchantApi(
  charges: ChargeStore,
  faults: GatewayFaults,
  pageUrl: string,
): PaymentGateway {
  async function updateCharge(
    { chargeId }: ChargeReference,
    requiredStatus: FakeCharge['status'],
    getChanges: (charge: FakeCharge) => Partial<FakeCharge>,
  ): Promise<GatewayCharge> {
    const updated = await runWrite(faults, () =>
      charges.update(chargeId, (charge) => (charge.status === requiredStatus ? getChanges(charge) : {})),
    );
    return toGatewayCharge(updated);
  }

  return {
    connectAccount: () => runRead(faults, async () => ({ isLive: false, webhook: WEBHOOK })),
    checkAccount: () => runRead(faults, async () => {}),
    isSameAccount: () => runRead(faults, async () => true),
    deleteWebhook: () => runWrite(faults, async () => {}),
    parseNotification() {
      throw new Error('The fake gateway delivers notifications in process, and never over HTTP');
    },
    async createCharge({ apiKey: _apiKey, payBy: _payBy, ...request }) {
      await runWrite(faults, () =>
        charges.insert({
          ...request,
          status: 'pending',
          capturedAmount: 0,
          holdExpiresAt: null,
          refunds: [],
        }),
      );
      return { gatewayChargeId: request.chargeId, paymentUrl: `${pageUrl}/${request.chargeId}` };
    },
    confirm: async ({ chargeId }) => toGatewayCharge(await runRead(faults, () => charges.get(chargeId))),
    expire: (reference) => updateCharge(reference, 'pending', () => ({ status: 'cancelled' })),
    void: (reference) => updateCharge(reference, 'held', () => ({ status: 'cancelled' })),
    capture: (reference, amount) =>
      updateCharge(reference, 'held', (charge) =>
        amount <= charge.amount ? { status: 'captured', capturedAmount: amount } : {},
      ),
    refund: (reference, amount, refundId) =>
      updateCharge(reference, 'captured', (charge) => {
        if (charge.refunds.some((refund) => refund.refundId === refundId)) return {};
        return addRefund(charge, { refundId, amount, isExternal: false });
      }),
    // The fake keeps no creation times, so it also lists the payments that were reversed before `since`.
    async listReversedPayments() {
      return (await runRead(faults, charges.list))
        .filter(({ dispute, refunds }) => dispute || refunds.some(({ isExternal }) => isExternal))
        .map(({ chargeId }) => chargeId);
    },
  };
}

/** A refund above the charge's net amount is added as failed. */
export function addRefund(charge: FakeCharge, refund: Omit<FakeRefund, 'status'>): Partial<FakeCharge> {
  const status = refund.amount <= getNetAmount(charge) ? 'succeeded' : 'failed';
  return { refunds: [...charge.refunds, { ...refund, status }] };
}

/** Returns the captured amount less the chargeback and the refunds that did not fail. */
export function getNetAmount({ capturedAmount, refunds, dispute }: FakeCharge): Money {
  const refundedAmount = sum(refunds.filter(({ status }) => status !== 'failed').map(({ amount }) => amount));
  return capturedAmount - refundedAmount - (dispute?.chargedBack ?? 0);
}

function toGatewayCharge(charge: FakeCharge): GatewayCharge {
  const { chargeId, status, capturedAmount, holdExpiresAt, refunds, dispute } = charge;
  const externalRefunds = refunds.filter(({ isExternal }) => isExternal);
  return {
    status: status === 'processing' ? 'pending' : status,
    capturedAmount,
    holdExpiresAt: status === 'held' && holdExpiresAt ? new Date(holdExpiresAt) : null,
    refunds: refunds
      .filter(({ isExternal }) => !isExternal)
      .map((refund) => ({ refundId: refund.refundId, status: refund.status })),
    ...(status === 'captured' && {
      payment: { id: chargeId, externalRefunds, disputes: dispute ? [dispute] : [] },
    }),
  };
}
