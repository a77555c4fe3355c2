import { createApiError } from './requests';

const MAX_AMOUNT = 99_999_999;

/** The supported currencies, in Stripe's units. They are independent of the adapter's tables, which they test. */
const LIMITS: Record<string, { minimum: number; step: number }> = {
  eur: { minimum: 50, step: 1 },
  gbp: { minimum: 30, step: 1 },
  huf: { minimum: 17_500, step: 1 },
  isk: { minimum: 7000, step: 100 },
  jpy: { minimum: 50, step: 1 },
  kwd: { minimum: 160, step: 10 },
  mga: { minimum: 2300, step: 1 },
  ugx: { minimum: 190_000, step: 100 },
  usd: { minimum: 50, step: 1 },
};

export function validateAmount(amount: number, currency: string): void {
  const limits = LIMITS[currency];
  if (!limits) throw createApiError(400, { message: `Invalid currency: ${currency}.` });
  if (amount % limits.step !== 0)
    throw createApiError(400, { message: `Amount must be divisible by ${limits.step}.` });
  if (amount < limits.minimum) {
    throw createApiError(400, {
      code: 'amount_too_small',
      message: `Amount must be at least ${limits.minimum}.`,
    });
  }
  if (amount > MAX_AMOUNT) {
    throw createApiError(400, { code: 'amount_too_large', message: `Amount must be at most ${MAX_AMOUNT}.` });
  }
}
