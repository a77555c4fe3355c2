// The metadata keys that link Stripe's objects to ours. They are prefixed because other systems may share the account.
export const CHARGE_ID_KEY = 'grocer_charge_id';
export const REFUND_ID_KEY = 'grocer_refund_id';
/** The amount passed to `capture`, before it was rounded to Stripe's unit. */
export const CAPTURE_AMOUNT_KEY = 'grocer_capture_amount';
