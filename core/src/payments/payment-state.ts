export const PAYMENT_KINDS = ['card', 'cod', 'wallet', 'custom'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const PAYMENT_STATES = ['pending', 'paid', 'cod_due', 'collected', 'refunded', 'failed'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

export const LEDGER_KINDS = ['held', 'captured', 'collected', 'refunded'] as const;
