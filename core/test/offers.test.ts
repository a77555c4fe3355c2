import { describe, expect, test } from 'vitest';
import { getTotalRows } from '../src/checkout/total-rows';
import { createLine, getQuote, selectProducts } from './support/quote';

const THREE_FOR_TWO = { kind: 'multibuy_free', qty: 3, paidQty: 2 };
const TEN_PERCENT_OFF = { kind: 'percent_off', percent: 10 };

const createOffer = (deal, ...productIds) => ({ deal, selection: selectProducts(...productIds) });
const getTotal = (lines, ...offers) => getQuote(lines, { offers }).total;

describe('sale prices', () => {
  test('a line costs a multiple of the advertised price', () => {
    const { lines, total } = getQuote([createLine('jam', 155, 3)], {
      offers: [createOffer(TEN_PERCENT_OFF, 'jam')],
    });
    expect([lines[0].currentPrice, total]).toEqual([139, 417]);
  });

  test('a sale price above the regular price is ignored', () => {
    expect(
      getTotal([createLine('jam', 100, 1)], createOffer({ kind: 'sale_price', price: 150 }, 'jam')),
    ).toBe(100);
  });

  test('of two sale prices, only the lower applies', () => {
    const offers = [
      createOffer({ kind: 'sale_price', price: 70 }, 'jam'),
      createOffer(TEN_PERCENT_OFF, 'jam'),
    ];
    expect(getTotal([createLine('jam', 100, 1)], ...offers)).toBe(70);
  });

  test("an offer on a category applies to that category's products only", () => {
    const lines = [createLine('bun', 100, 1, { categoryId: 'bakery' }), createLine('jam', 100, 1)];
    const offer = { deal: TEN_PERCENT_OFF, selection: { productIds: [], categoryIds: ['bakery'] } };
    expect(getTotal(lines, offer)).toBe(190);
  });
});

describe('multibuys', () => {
  test.each([
    [2, 400],
    [3, 500],
    [7, 1200],
  ])('%d at 2.00 under 3 for 5.00 cost %d', (qty, expectedTotal) => {
    const offer = createOffer({ kind: 'multibuy_price', qty: 3, price: 500 }, 'jam');
    expect(getTotal([createLine('jam', 200, qty)], offer)).toBe(expectedTotal);
  });

  test('across products, the cheapest of the three most expensive units is free', () => {
    const lines = [createLine('a', 50, 1), createLine('b', 300, 2), createLine('c', 200, 1)];
    expect(getTotal(lines, createOffer(THREE_FOR_TWO, 'a', 'b', 'c'))).toBe(650);
  });

  test('the saving is spread over its lines, so each is taxed on what it costs', () => {
    const lines = [createLine('a', 300, 2, { taxRate: 20 }), createLine('b', 300, 1)];
    expect(getQuote(lines, { offers: [createOffer(THREE_FOR_TWO, 'a', 'b')] }).lines).toMatchObject([
      { total: 400, tax: 67 },
      { total: 200, tax: 0 },
    ]);
  });

  test('a multibuy price above the sale prices is ignored', () => {
    const offers = [
      createOffer({ kind: 'sale_price', price: 100 }, 'jam'),
      createOffer({ kind: 'multibuy_price', qty: 2, price: 300 }, 'jam'),
    ];
    expect(getTotal([createLine('jam', 200, 2)], ...offers)).toBe(200);
  });

  test('a product takes part in its newest multibuy only', () => {
    const offers = [
      createOffer(THREE_FOR_TWO, 'jam'),
      createOffer({ kind: 'multibuy_price', qty: 3, price: 250 }, 'jam'),
    ];
    expect(getTotal([createLine('jam', 100, 3)], ...offers)).toBe(250);
  });

  test('goods sold by weight take no part', () => {
    expect(
      getTotal([createLine('ham', 100, 3, { sellByWeight: true })], createOffer(THREE_FOR_TWO, 'ham')),
    ).toBe(300);
  });
});

describe('discount codes', () => {
  test('5 at 14.49 with a 10% code is 7.25 off', () => {
    expect(getQuote([createLine('oil', 1449, 5)], { code: { deal: TEN_PERCENT_OFF } })).toMatchObject({
      savings: [{ name: 'Code SAVE', amount: 725 }],
      total: 6520,
    });
  });

  test('an amount above the subtotal leaves the delivery fee to pay', () => {
    const options = {
      code: { deal: { kind: 'amount_off', amount: 5000 } },
      terms: { fee: 300, freeAbove: null },
    };
    expect(getQuote([createLine('jam', 100, 1)], options).total).toBe(300);
  });

  test('the minimum spend is measured after offers', () => {
    const options = {
      offers: [createOffer(TEN_PERCENT_OFF, 'jam')],
      code: { deal: TEN_PERCENT_OFF, minSubtotal: 1000 },
    };
    expect(getQuote([createLine('jam', 1000, 1)], options)).toMatchObject({
      discountCode: null,
      amountToCodeMinimum: 100,
      total: 900,
    });
  });
});

test('the total rows name every saving and fee', () => {
  const quote = getQuote([createLine('jam', 1000, 1)], {
    offers: [{ ...createOffer(TEN_PERCENT_OFF, 'jam'), name: 'Jam week' }],
    code: { deal: TEN_PERCENT_OFF },
    rules: [{ conditions: [], effect: { kind: 'add_fee', name: 'Bags', amount: 40 } }],
    terms: { fee: 300, freeAbove: null },
  });
  expect(getTotalRows(quote).map(({ label, amount }) => [label, amount])).toEqual([
    ['Before savings', 1000],
    ['Jam week', -100],
    ['Code SAVE', -90],
    ['Subtotal', 810],
    ['Delivery', 300],
    ['Bags', 40],
    ['Total', 1150],
  ]);
});
