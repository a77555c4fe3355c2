import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PACK_UNITS } from '../src/catalog/pack-size';
import { escapeFormula, unescapeFormula } from '../src/imports/formula-escape';
import { detectDecimalMark, parseNumber, scaleToInteger, splitPrice } from '../src/imports/numbers';
import { parseAllergens } from '../src/imports/parse-allergens';
import { formatPackSizeCell, parsePackSize } from '../src/imports/units';
import { moneyFormatter } from '../src/money';

describe('numbers', () => {
  test('an amount reads the same in the format of any locale', () => {
    const locales = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pl-PL', 'pt-BR');
    const currencies = fc.constantFrom('EUR', 'GBP', 'INR', 'PLN', 'BRL', 'CHF');
    fc.assert(
      fc.property(fc.nat(1e9), locales, currencies, (amount, locale, currency) => {
        const { figure } = splitPrice(moneyFormatter(currency, locale)(amount));
        expect(scaleToInteger(parseNumber(figure, '.'), 2)).toBe(amount);
      }),
      { seed: 1 },
    );
  });

  test.for(['2 for £3', '2/$5', '1/2/2027', 'from 1.20', '1.2.3', '1,2,3', '3-May', '(8,80 €/KILO)'])(
    '%s is not a price',
    (cell) => {
      expect(parseNumber(splitPrice(cell)?.figure ?? '', '.')).toBeNaN();
    },
  );

  test('another cell resolves 1,800', () => {
    expect(detectDecimalMark(['1,800', '2,50 €'])).toEqual({ decimalMark: ',' });
  });

  test('cells that disagree do not resolve 1,800', () => {
    expect(detectDecimalMark(['1,800', '2,50', '2.50']).ambiguousNumber).toBe('1,800');
  });
});

describe('pack sizes', () => {
  test.for([
    ['500g', 500, 'g'],
    ['1,5 L', 1.5, 'l'],
    ['75cl', 750, 'ml'],
    ['6 x 330 ml', 1980, 'ml'],
    ['Pack of 6', 6, 'pack'],
    ['1,250 g', 1250, 'g'],
    ['1,250 kg', 1.25, 'kg'],
    ['5 lbs', 5, 'lb'],
    ['1.125 oz', 1.125, 'oz'],
    ['12 x 12 Fl. Oz.', 144, 'fl oz'],
    ['1/2 gal', 0.5, 'gal'],
    ['4 pints', 4, 'pt'],
    ['1 dozen', 12, 'pack'],
  ] as const)('%s is %d %s', ([text, amount, unit]) => {
    expect(parsePackSize(text)).toEqual({ amount, unit });
  });

  test("a wholesaler's case size is not read as a fraction", () => {
    expect(parsePackSize('12/2 lb')).toBeUndefined();
  });

  test('an exported size reads back unchanged', () => {
    const amount = fc.integer({ min: 1, max: 1e7 }).map((thousandths) => thousandths / 1000);
    fc.assert(
      fc.property(fc.record({ amount, unit: fc.constantFrom(...PACK_UNITS) }), (size) => {
        expect(parsePackSize(formatPackSizeCell(size))).toEqual(size);
      }),
      { seed: 1 },
    );
  });
});

test.for([
  ['Contains Wheat, egg and MILK. May contain traces of hazelnuts', ['eggs', 'gluten', 'milk', 'nuts']],
  ['gluten-free; soy', ['soya']],
  ['None', []],
] as const)('the allergens of "%s" are %j', ([text, allergens]) => {
  expect(parseAllergens(text)).toEqual({ allergens, unknownTerms: [] });
});

test.for(['=1+1', '+44', '-5% off', '@home', "'=1", "'Nduja"])('escaping %s is reversible', (text) => {
  expect(escapeFormula(text)).toMatch(/^'/);
  expect(unescapeFormula(escapeFormula(text))).toBe(text);
});
