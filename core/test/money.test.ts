import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_BILLING_SETTINGS } from '../src/billing/settings';
import { priceOrder } from '../src/checkout/price-order';
import { MAX_MONEY, moneyFigure, moneyFormatter, parseMoney } from '../src/money';

test.each([
  ['1.29', 129],
  ['1,29', 129],
  [' 3 ', 300],
  ['.5', 50],
  ['1,299', NaN],
  ['1e3', NaN],
  ['', NaN],
])('"%s" in euros is %d cents', (typed, cents) => {
  expect(parseMoney(typed, 'EUR')).toBe(cents);
});

test.each([
  ['JPY', 1200, '¥1,200'],
  ['KWD', 1250, 'KWD\u00a01.250'],
  ['HUF', 1250, 'HUF\u00a012.50'],
])('%s has the decimals of ISO 4217', (currency, amount, shown) => {
  expect(moneyFormatter(currency, 'en')(amount)).toBe(shown);
});

test('any amount survives being shown in a field and read back', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_MONEY }),
      fc.constantFrom('JPY', 'GBP', 'KWD'),
      (amount, currency) => {
        expect(parseMoney(moneyFigure(amount, currency), currency)).toBe(amount);
      },
    ),
    { seed: 1 },
  );
});

test("a line's amount is its exact value, rounded half-up", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), fc.integer({ min: 1, max: 1e7 }), (price, thousandths) => {
      const { subtotal } = priceOrder(
        [{ price, qty: thousandths / 1000, sellByWeight: true, taxRate: null }],
        null,
        DEFAULT_BILLING_SETTINGS,
      );
      const error = Number(BigInt(subtotal) * 1000n - BigInt(price) * BigInt(thousandths));
      expect(error).toBeGreaterThan(-500);
      expect(error).toBeLessThanOrEqual(500);
    }),
    { seed: 1, examples: [[199, 500]] },
  );
});
