import { describe, expect, test } from 'vitest';
import { moneyFormatter } from '../src/money';
import { describeRule } from '../src/rules/describe-rule';
import { ruleFields } from '../src/rules/rule';
import { createLine, getQuote, selectProducts } from './support/quote';

const SUNDAY = '2027-01-10';
const WINE = createLine('Wine', 1000, 1, { categoryId: 'alcohol' });
const HAMPER = createLine('Hamper', 3000, 1, { components: [{ ...WINE, qty: 2 }] });
const HAS_ALCOHOL = { kind: 'products', selection: { productIds: [], categoryIds: ['alcohol'] } };

const createAgeRule = (conditions, minimumAge = 18) => ({
  conditions,
  effect: { kind: 'age_check', minimumAge },
});
const isMatch = (conditions, facts = {}, lines = [WINE]) =>
  getQuote(lines, { rules: [createAgeRule(conditions)], facts }).minimumAge !== null;
const getSlotFacts = (start, date = SUNDAY) => ({ slot: { date, start } });

describe.each([
  [{ kind: 'branch', ids: ['a', 'b'] }, { branchId: 'b' }, { branchId: 'c' }],
  [{ kind: 'zone', ids: ['a'] }, { zoneId: 'a' }, { zoneId: null }],
  [{ kind: 'payment_method', ids: ['a'] }, { paymentMethodId: 'a' }, { paymentMethodId: 'b' }],
  [{ kind: 'day', weekdays: [0] }, getSlotFacts('10:00'), getSlotFacts('10:00', '2027-01-11')],
  [{ kind: 'time', from: '18:00', to: '20:00' }, getSlotFacts('18:00'), getSlotFacts('20:00')],
  [{ kind: 'time', from: '22:00', to: '08:00' }, getSlotFacts('07:00'), getSlotFacts('12:00')],
  [{ kind: 'first_order' }, { isFirstOrder: true }, { isFirstOrder: false }],
])('the condition %j', (condition, matchingFacts, otherFacts) => {
  test('holds for a matching order', () => expect(isMatch([condition], matchingFacts)).toBe(true));
  test('does not hold for another order', () => expect(isMatch([condition], otherFacts)).toBe(false));
  test('does not hold while its fact is unknown', () => expect(isMatch([condition])).toBe(false));
});

test.each([
  ['under', 1000, false],
  ['under', 1001, true],
  ['at_least', 1000, true],
  ['at_least', 1001, false],
])('for a subtotal of 1000, %s %d is %s', (comparison, amount, expected) => {
  expect(isMatch([{ kind: 'subtotal', comparison, amount }])).toBe(expected);
});

test("a products condition sees a bundle's contents", () => {
  expect(isMatch([HAS_ALCOHOL], {}, [HAMPER])).toBe(true);
});

test('a rule needs all of its conditions', () => {
  expect(isMatch([HAS_ALCOHOL, { kind: 'first_order' }])).toBe(false);
});

test('of two age checks, the higher age applies', () => {
  expect(getQuote([WINE], { rules: [createAgeRule([], 21), createAgeRule([], 16)] }).minimumAge).toBe(21);
});

test('free delivery leaves a fee, which is taxed at the fee rate', () => {
  const quote = getQuote([WINE], {
    rules: [
      { conditions: [], effect: { kind: 'add_fee', name: 'Bags', amount: 50 } },
      { conditions: [], effect: { kind: 'free_delivery' } },
    ],
    terms: { fee: 300, freeAbove: null },
    settings: { pricesIncludeTax: false, feeTaxRate: 20 },
  });
  expect(quote).toMatchObject({ fee: 50, tax: 10, total: 1060 });
});

describe('a limit of 2', () => {
  const BEER = createLine('Beer', 200, 2, { categoryId: 'alcohol' });
  const getMessages = (scope, lines, conditions: unknown[] = [HAS_ALCOHOL]) =>
    getQuote(lines, { rules: [{ conditions, effect: { kind: 'limit_quantity', maxQty: 2, scope } }] })
      .refusalMessages;

  test('for each product allows 2 of every one', () => {
    expect(getMessages('each', [{ ...WINE, qty: 2 }, BEER])).toEqual([]);
  });

  test('in total adds the products up', () => {
    expect(getMessages('total', [WINE, BEER])).toEqual([
      'You can order at most 2 in total of Wine and Beer.',
    ]);
  });

  test('ignores products that the rule does not name', () => {
    expect(getMessages('each', [WINE, createLine('Milk', 100, 9)])).toEqual([]);
  });

  test("counts a bundle's contents", () => {
    expect(getMessages('each', [WINE, HAMPER])).toEqual(['You can order at most 2 of Wine.']);
  });

  test('applies to every product if the rule names none', () => {
    expect(getMessages('each', [createLine('Milk', 100, 3)], [])).toEqual([
      'You can order at most 2 of Milk.',
    ]);
  });
});

test('a rule reads as a sentence', () => {
  const rule: any = {
    conditions: [
      { kind: 'products', selection: selectProducts('a', 'b') },
      { kind: 'subtotal', comparison: 'under', amount: 2000 },
    ],
    effect: { kind: 'add_fee', name: 'Cool bag', amount: 150 },
  };
  const namesById = new Map(Object.entries({ a: 'Peas', b: 'Sorbet' }));
  expect(
    describeRule(rule, { namesById, formatMoney: moneyFormatter('GBP', 'en'), formatTimeOfDay: String }),
  ).toBe('When the cart has Peas or Sorbet and the subtotal is under £20.00, add £1.50 as “Cool bag”');
});

test('a rule cannot both depend on a payment method and hide one', () => {
  const ids = [crypto.randomUUID()];
  const rule = {
    conditions: [{ kind: 'payment_method', ids }],
    effect: { kind: 'hide_payment_method', ids },
    active: true,
  };
  expect(ruleFields.safeParse(rule).error.issues).toMatchObject([{ path: ['effect', 'kind'] }]);
});
