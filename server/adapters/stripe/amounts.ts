import { minorDigits, type Money, moneyFormatter } from '@grocer/core/money';
import { Refusal } from '@grocer/core/refusal';

// Stripe's units differ from ISO 4217 for some currencies: https://docs.stripe.com/currencies
const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CURRENCIES = new Set(['BHD', 'JOD', 'KWD', 'OMR', 'TND']);
const WHOLE_UNIT_CURRENCIES = new Set(['ISK', 'UGX']);

/** In ISO 4217 minor units, for an account that settles in that currency. */
const MINIMUM_CHARGES: Record<string, Money> = {
  AED: 200,
  AUD: 50,
  BRL: 50,
  CAD: 50,
  CHF: 50,
  CZK: 1500,
  DKK: 250,
  EUR: 50,
  GBP: 30,
  HKD: 400,
  HUF: 17_500,
  INR: 50,
  JPY: 50,
  MXN: 1000,
  MYR: 200,
  NOK: 300,
  NZD: 50,
  PLN: 200,
  RON: 200,
  SEK: 300,
  SGD: 50,
  THB: 1000,
  USD: 50,
};

interface StripeUnit {
  decimalCount: number;
  /** An amount must be a multiple of this. */
  step: number;
}

function getStripeUnit(currency: string): StripeUnit {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) return { decimalCount: 0, step: 1 };
  if (THREE_DECIMAL_CURRENCIES.has(currency)) return { decimalCount: 3, step: 10 };
  return { decimalCount: 2, step: WHOLE_UNIT_CURRENCIES.has(currency) ? 100 : 1 };
}

/** Rounds down to a value that Stripe accepts, so that a shopper never pays more than `amount`. */
export function toStripeAmount(amount: Money, currency: string): number {
  const { decimalCount, step } = getStripeUnit(currency);
  return Math.floor((amount * 10 ** decimalCount) / (10 ** minorDigits(currency) * step)) * step;
}

export function fromStripeAmount(stripeAmount: number, currency: string): Money {
  return (stripeAmount * 10 ** minorDigits(currency)) / 10 ** getStripeUnit(currency).decimalCount;
}

/** The real minimum depends on the account's settlement currency, so it is named only if it explains the refusal. */
export function createBelowMinimumRefusal(amount: Money, currency: string): Refusal {
  const minimum = MINIMUM_CHARGES[currency] ?? 0;
  const message =
    amount < minimum
      ? `The smallest card payment is ${moneyFormatter(currency, 'en')(minimum)}.`
      : 'That amount is too small to pay by card.';
  return new Refusal('below_minimum', message);
}
