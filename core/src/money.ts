import { data as currencies } from 'currency-codes';
import { z } from 'zod';
import { parseScaled } from './decimal';

/** A whole number of the currency's minor units. */
export type Money = number;

export const MAX_MONEY = 1_000_000_000_000;

const DIGITS_BY_CURRENCY = new Map(currencies.map(({ code, digits }) => [code, digits]));

export const money = z
  .int('Enter an amount.')
  .min(0, "The amount can't be negative.")
  .max(MAX_MONEY, 'That amount is too large.');

export const positiveMoney = money.min(1, 'Enter an amount above 0.');

export const currencyCode = z
  .string('Choose a currency.')
  .toUpperCase()
  .refine((code) => DIGITS_BY_CURRENCY.has(code), 'Choose a currency.');

/** By ISO 4217. `Intl` disagrees for several currencies, HUF and IDR among them. */
export function minorDigits(currency: string): number {
  const digits = DIGITS_BY_CURRENCY.get(currency);
  if (digits === undefined) throw new RangeError(`Unknown currency: ${currency}`);
  return digits;
}

/** Reads "1.29" or "1,29". Gives NaN when the text is not an amount in this currency. */
export function parseMoney(typed: string, currency: string): Money {
  return parseScaled(typed, minorDigits(currency));
}

/** The bare figure, as it stands in a form field or a spreadsheet: "1.29". */
export function moneyFigure(amount: Money, currency: string): string {
  const digits = minorDigits(currency);
  return (amount / 10 ** digits).toFixed(digits);
}

export function moneyFormatter(currency: string, locale?: string): (amount: Money) => string {
  const digits = minorDigits(currency);
  const formatter = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  return (amount) => formatter.format(amount / 10 ** digits);
}
