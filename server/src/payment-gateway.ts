import type { ChargeStatus } from '@grocer/core/cards/charge';
import type { Money } from '@grocer/core/money';

export interface ChargeRequest {
  storeId: string;
  /** Our id for the charge. A retry sends an identical request. */
  chargeId: string;
  /** Null for a wallet top-up. */
  orderId: string | null;
  /** In the ISO 4217 minor units of `currency`. */
  amount: Money;
  currency: string;
  description: string;
  /** Where the payment page redirects afterwards, whether or not the shopper paid. */
  returnUrl: string;
  /** When `expire` will be called if the charge is still pending. */
  payBy: Date;
}

export interface ChargeReference {
  storeId: string;
  chargeId: string;
  gatewayChargeId: string;
  currency: string;
}

export interface GatewayRefund {
  /** The `refundId` that was passed to `refund`. */
  refundId: string;
  /** `succeeded` can still change to `failed`. */
  status: 'pending' | 'succeeded' | 'failed';
}

export interface GatewayCharge {
  /** `pending` until a card is authorized, also after a decline. `cancelled` if expired, voided or lapsed. */
  status: ChargeStatus;
  capturedAmount: Money;
  /** Set while `status` is `held`. */
  holdExpiresAt: Date | null;
  refunds: GatewayRefund[];
}

/**
 * A card processor with one account per store and a hosted payment page.
 *
 * - Every write must be idempotent. Derive its operation key from the method name and `chargeId`, or `refundId`.
 * - An operation that the processor refuses for good resolves with the charge's current state; a refused refund
 *   is listed there as `failed`. A rejected promise means that the outcome is unknown, and the call is retried.
 * - `checkAccount` and `createCharge` run inside a request, so they must time out within 6 seconds.
 * - Notifications carry no state. Pass each one to `requestChargeSync`, which leads to a `confirm` call.
 */
export interface PaymentGateway {
  /** Resolves to whether the store has connected an account. Rejects if that account cannot be used. */
  checkAccount: (storeId: string) => Promise<boolean>;
  /**
   * Creates a payment page that places a hold of `amount` on the shopper's card. Reject with a `Refusal` if the
   * shopper can fix the cause, such as an amount below the minimum. Any other error hides the card method.
   */
  createCharge: (request: ChargeRequest) => Promise<{ gatewayChargeId: string; paymentUrl: string }>;
  /** Reads the charge's current state. */
  confirm: (charge: ChargeReference) => Promise<GatewayCharge>;
  /** Closes the payment page. A payment that is already in progress may still complete. */
  expire: (charge: ChargeReference) => Promise<GatewayCharge>;
  /** Takes `amount` from the hold, and releases the remainder. */
  capture: (charge: ChargeReference, amount: Money) => Promise<GatewayCharge>;
  /** Releases the whole hold. */
  void: (charge: ChargeReference) => Promise<GatewayCharge>;
  refund: (charge: ChargeReference, amount: Money, refundId: string) => Promise<GatewayCharge>;
}
