import type { Queue } from '../../jobs/job';

export interface ChargeKey {
  storeId: string;
  chargeId: string;
}

/** Consumed by the `cards` feature. */
export const syncChargeQueue: Queue<ChargeKey> = { name: 'sync-charge' };

export interface ReceiptKey {
  storeId: string;
  orderId: string;
  receiptId: string;
}

/** Consumed by the `receipts` feature. */
export const mailReceiptQueue: Queue<ReceiptKey> = { name: 'mail-receipt' };
