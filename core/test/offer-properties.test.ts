import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_BILLING_SETTINGS } from '../src/billing/settings';
import { sumAmounts, toProportionalDiscounts } from '../src/checkout/discounts';
import { priceOrder } from '../src/checkout/price-order';
import { sum } from '../src/decimal';
import { getMultibuySaving } from '../src/offers/multibuy';
import { createLine, getQuote, selectProducts } from './support/quote';

const OPTIONS = { seed: 1, numRuns: 500 };
const PRODUCT_IDS = ['a', 'b', 'c', 'd', 'e'];

const price = fc.integer({ min: 1, max: 2000 });
const groupQty = fc.integer({ min: 2, max: 5 });
const percentOff = fc.record({ kind: fc.constant('percent_off'), percent: fc.integer({ min: 1, max: 100 }) });
const amountOff = fc.record({ kind: fc.constant('amount_off'), amount: price });
const multibuy = fc.oneof(
  fc.record({ kind: fc.constant('multibuy_price'), qty: groupQty, price }),
  fc.record({ kind: fc.constant('multibuy_free'), qty: groupQty, paidQty: fc.constant(1) }),
);
const offer = fc.record({
  deal: fc.oneof(multibuy, percentOff, fc.record({ kind: fc.constant('sale_price'), price })),
  selection: fc.subarray(PRODUCT_IDS, { minLength: 1 }).map((ids) => selectProducts(...ids)),
});
const item = fc.record({
  price,
  sellByWeight: fc.boolean(),
  taxRate: fc.constantFrom(0, 5, 8.875, 20),
  orderedGrams: fc.integer({ min: 1, max: 8000 }),
  suppliedGrams: fc.oneof(fc.constant(0), fc.nat(9000)),
});

const createScenario = (codeDeal) =>
  fc.record({
    items: fc.array(item, { minLength: 1, maxLength: PRODUCT_IDS.length }),
    offers: fc.array(offer, { maxLength: 4 }),
    code: codeDeal ? fc.record({ deal: codeDeal }) : fc.constant(undefined),
    pricesIncludeTax: fc.boolean(),
  });
const anyScenario = fc.oneof(...[undefined, percentOff, amountOff].map(createScenario));

/** Returns the quote at checkout, and the bill for what was supplied. */
function priceScenario({ items, offers, code, pricesIncludeTax }) {
  const settings = { ...DEFAULT_BILLING_SETTINGS, pricesIncludeTax };
  const getQty = ({ sellByWeight }, grams) => (sellByWeight ? grams / 1000 : Math.ceil(grams / 1000));
  const lines = items.map((fields, index) =>
    createLine(PRODUCT_IDS[index], fields.price, getQty(fields, fields.orderedGrams), fields),
  );
  const quote = getQuote(lines, { offers, code, settings });
  const suppliedLines = quote.lines.map((line, index) => ({
    ...line,
    qty: getQty(line, items[index].suppliedGrams),
  }));
  return { quote, bill: priceOrder(suppliedLines, null, settings), settings };
}

const checkProperty = (scenarios, assert) =>
  fc.assert(
    fc.property(scenarios, (scenario: any) => void assert({ ...scenario, ...priceScenario(scenario) })),
    OPTIONS,
  );

test('whatever is supplied, the bill never passes the maximum shown at checkout', () =>
  checkProperty(anyScenario, ({ quote, bill }) => expect(bill.total).toBeLessThanOrEqual(quote.maxTotal)));

test('an order supplied in full is billed as quoted', () =>
  checkProperty(anyScenario, ({ quote, settings }) =>
    expect(priceOrder(quote.lines, null, settings).lines).toEqual(quote.lines),
  ));

test('no line is discounted by more than its amount', () =>
  checkProperty(anyScenario, ({ bill }) =>
    expect(bill.lines.filter((line) => line.discount > line.amount)).toEqual([]),
  ));

test('the named savings account for the whole difference from regular prices', () =>
  checkProperty(anyScenario, ({ bill }) =>
    expect(sumAmounts(bill.savings)).toBe(sumAmounts(bill.lines) - bill.subtotal),
  ));

test('a short line keeps its offer price, to within rounding', () =>
  checkProperty(createScenario(undefined), ({ quote, bill }) => {
    for (const [index, line] of bill.lines.entries()) {
      const orderedLine = quote.lines[index];
      if (line.amount >= orderedLine.amount) continue;
      const expectedDiscount = (orderedLine.discount * line.amount) / orderedLine.amount;
      expect(Math.abs(line.discount - expectedDiscount)).toBeLessThanOrEqual(1);
    }
  }));

test('a code for a fixed amount keeps that amount while enough is supplied', () =>
  checkProperty(createScenario(amountOff), ({ quote, bill }) => {
    const getCodeSaving = ({ savings }) => sumAmounts(savings.filter(({ name }) => name === 'Code SAVE'));
    const subtotalBeforeCode = bill.subtotal + getCodeSaving(bill);
    expect(getCodeSaving(bill)).toBe(Math.min(getCodeSaving(quote), subtotalBeforeCode));
  }));

test("converting a bill's savings to proportional discounts does not change it", () =>
  checkProperty(anyScenario, ({ bill, settings }) => {
    const lines = bill.lines.map((line) => ({ ...line, discounts: toProportionalDiscounts(line) }));
    expect(priceOrder(lines, null, settings)).toMatchObject({ total: bill.total, savings: bill.savings });
  }));

test("a multibuy's saving equals that of grouping its units one by one", () => {
  const lines = fc.array(fc.record({ currentPrice: price, qty: fc.integer({ min: 1, max: 12 }) }));
  fc.assert(
    fc.property(multibuy, lines, (deal, multibuyLines) => {
      const unitPrices = multibuyLines
        .flatMap(({ currentPrice, qty }) => Array(qty).fill(currentPrice))
        .sort((a, b) => b - a);
      let expectedSaving = 0;
      while (unitPrices.length >= deal.qty) {
        const group = unitPrices.splice(0, deal.qty);
        const groupPrice = deal.kind === 'multibuy_price' ? deal.price : group[0];
        expectedSaving += Math.max(0, sum(group) - groupPrice);
      }
      expect(getMultibuySaving(deal, multibuyLines)).toBe(expectedSaving);
    }),
    OPTIONS,
  );
});
