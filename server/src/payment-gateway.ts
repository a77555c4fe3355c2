import type { ChargeStatus, ReturnTarget } from '@grocer/core/cards/charge';
import type { Dispute } from '@grocer/core/cards/dispute';
import type { Money } from '@grocer/core/money';

export interface GatewayWebhook {
  id: string;
  /** Verifies the signatures of notifications. */
  secret: string;
}

export interface ConnectionRequest {
  apiKey: string;
  currency: string;
  webhookUrl: string;
  /** The webhook of an earlier connection to this account. It is reused if it still exists. */
  webhook?: GatewayWebhook | undefined;
}

export interface GatewayConnection {
  /** False for a test account, which moves no money. */
  isLive: boolean;
  webhook: GatewayWebhook;
}

/** Objects that were created in one account, and so identify it. */
export interface AccountObjects {
  webhookId: string;
  gatewayChargeId: string | null;
}

export interface GatewayNotification {
  /** The request body exactly as it was received. */
  body: string;
  headers: Headers;
}

/** A notification about an external refund or a dispute has no `chargeId`. */
export interface NotificationSubject {
  chargeId: string | undefined;
  paymentId: string | undefined;
}

export interface ChargeRequest {
  apiKey: string;
  storeId: string;
  /** Our id for the charge. A retry sends an identical request. */
  chargeId: string;
  /** Null for a wallet top-up. */
  orderId: string | null;
  /** In the ISO 4217 minor units of `currency`. */
  amount: Money;
  currency: string;
  description: string;
  /** The HTTP(S) URL that the payment page redirects to, whether or not the shopper paid. */
  returnUrl: string;
  returnTo: ReturnTarget;
  /** When `expire` will be called if the charge is still pending. */
  payBy: Date;
}

export interface ChargeReference {
  apiKey: string;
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

/** A refund that was not made through `refund`. Its `refundId` is the processor's own. */
export interface ExternalRefund extends GatewayRefund {
  amount: Money;
}

export interface GatewayCharge {
  /** `pending` until a card is authorized, also after a decline. `cancelled` if expired, voided or lapsed. */
  status: ChargeStatus;
  capturedAmount: Money;
  /** Set while `status` is `held`. */
  holdExpiresAt: Date | null;
  refunds: GatewayRefund[];
  /** Set once `status` is `captured`. */
  payment?: { id: string; externalRefunds: ExternalRefund[]; disputes: Dispute[] };
}

/**
 * A card processor with a hosted payment page. `apiKey` selects the account, and must not appear in any error.
 *
 * - Every write must be idempotent for its `chargeId` or `refundId`.
 * - An operation that the processor refuses for good resolves with the charge's current state; a refused refund
 *   is listed there as `failed`. A rejected promise means that the outcome is unknown, and the call is retried.
 * - `checkAccount` and `createCharge` run inside a request, so they must time out within 6 seconds.
 * - Notifications carry no state. Each one only leads to a `confirm` call.
 */
export interface PaymentGateway {
  /**
   * Verifies that `apiKey` can take payments in `currency`, and subscribes `webhookUrl` to notifications.
   * Reject with a `Refusal` if the owner can fix the cause.
   */
  connectAccount: (request: ConnectionRequest) => Promise<GatewayConnection>;
  /** A read-only health check. Rejects if the account cannot be used now. */
  checkAccount: (apiKey: string) => Promise<void>;
  /** Resolves to whether `apiKey` belongs to the account that holds any of `objects`. */
  isSameAccount: (apiKey: string, objects: AccountObjects) => Promise<boolean>;
  deleteWebhook: (apiKey: string, webhookId: string) => Promise<void>;
  /** Throws if the notification's signature is invalid. */
  parseNotification: (notification: GatewayNotification, webhookSecret: string) => NotificationSubject;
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
  /** Resolves to the payment id of each external refund and dispute that was created after `since`. */
  listReversedPayments: (apiKey: string, since: Date) => Promise<string[]>;
}
