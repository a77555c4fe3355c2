import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { type BillLine, sumByTaxRate, sumLineTotals } from '../src/billing/bill-line';
import { creditAmount, creditQuantity, getRefundableLines } from '../src/billing/credit-lines';
import { DEFAULT_BILLING_SETTINGS } from '../src/billing/settings';
import { priceOrder } from '../src/checkout/price-order';

function priceLine(line, settings = {}) {
  return priceOrder([{ sellByWeight: false, taxRate: null, ...line }], null, {
    ...DEFAULT_BILLING_SETTINGS,
    ...settings,
  });
}

function createBillLine(fields): BillLine {
  return {
    itemId: 'a',
    name: 'Milk',
    qty: 1,
    unit: 'each',
    sellByWeight: false,
    taxRate: 0,
    tax: 0,
    ...fields,
  };
}

test('0.5 kg at 1.99 with 7% added is 1.00 + 0.07', () => {
  expect(priceLine({ price: 199, qty: 0.5, taxRate: 7 }, { pricesIncludeTax: false })).toMatchObject({
    subtotal: 100,
    tax: 7,
    total: 107,
  });
});

test('10 at 38.23 including 20% is 382.30, of which 63.72 is tax', () => {
  expect(priceLine({ price: 3823, qty: 10, taxRate: 20 })).toMatchObject({ tax: 6372, total: 38_230 });
});

test('5 at 14.49 with 10% off is 65.20', () => {
  expect(
    priceLine({ price: 1449, qty: 5, discounts: [{ name: '10% off', numerator: 10, denominator: 100 }] }),
  ).toMatchObject({
    lines: [{ discount: 725 }],
    total: 6520,
  });
});

test('a tax rate of 0 overrides the default rate', () => {
  expect(priceLine({ price: 100, qty: 1, taxRate: 0 }, { defaultTaxRate: 20 }).tax).toBe(0);
});

test('only weighed lines raise the maximum total', () => {
  const maxTotals = [true, false].map(
    (sellByWeight) => priceLine({ price: 200, qty: 1, sellByWeight }).maxTotal,
  );
  expect(maxTotals).toEqual([230, 200]);
});

test('no weight takes a line above the maximum total shown at checkout', () => {
  const weight = fc.integer({ min: 1, max: 20_000 }).map((grams) => grams / 1000);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999 }),
      weight,
      weight,
      fc.nat(25),
      fc.boolean(),
      (price, orderedQty, suppliedQty, taxRate, pricesIncludeTax) => {
        const estimate = priceLine(
          { price, qty: orderedQty, taxRate, sellByWeight: true },
          { pricesIncludeTax },
        );
        const bill = priceLine({ ...estimate.lines[0], qty: suppliedQty }, { pricesIncludeTax });
        expect(bill.total).toBeLessThanOrEqual(estimate.maxTotal);
      },
    ),
    { seed: 1 },
  );
});

test('crediting a line one unit at a time leaves no rounding remainder', () => {
  const billedLines = [createBillLine({ qty: 3, total: 100, tax: 17 })];
  const credits: BillLine[] = [];
  for (let count = 0; count < 3; count++)
    credits.push(creditQuantity(getRefundableLines(billedLines, credits)[0], 1));
  expect(sumByTaxRate(credits)).toEqual(sumByTaxRate(billedLines));
});

test('two refunds by amount that add up to the bill also add up to its tax at every rate', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 2, max: 99_999 }), { minLength: 1 }),
      fc.nat(),
      (totals, randomNumber) => {
        const billedLines = totals.map((total, index) =>
          createBillLine({ itemId: `${index}`, total, taxRate: index % 3, tax: Math.floor(total / 7) }),
        );
        const firstAmount = 1 + (randomNumber % (sumLineTotals(billedLines) - 1));
        const first = creditAmount(billedLines, firstAmount);
        const second = creditAmount(
          getRefundableLines(billedLines, first),
          sumLineTotals(billedLines) - firstAmount,
        );
        expect(sumLineTotals(first)).toBe(firstAmount);
        expect(sumByTaxRate([...first, ...second])).toEqual(sumByTaxRate(billedLines));
      },
    ),
    { seed: 1 },
  );
});
