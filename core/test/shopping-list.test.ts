import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getListQuantity } from '../src/shopping-list/list-quantity';
import { parseEntry } from '../src/shopping-list/parse-entry';
import { parseList } from '../src/shopping-list/parse-list';

const omitText = ({ text: _text, ...entry }) => entry;
const createGramMeasure = (amount) => ({ measure: { amount, unit: 'g' } });

describe('parseEntry', () => {
  test.for<[string, object]>([
    ['2 milk', { query: 'milk', count: 2 }],
    ['Milk - 2', { query: 'milk', count: 2 }],
    ['Two lemons', { query: 'lemons', count: 2 }],
    ['2 légumes', { query: 'légumes', count: 2 }],
    ['milk x2', { query: 'milk', packCount: 2 }],
    ['milk (×2)', { query: 'milk', packCount: 2 }],
    ['2X milk', { query: 'milk', packCount: 2 }],
    ['3 tins of tomatoes', { query: 'tomatoes', packCount: 3 }],
    ['a loaf of bread', { query: 'bread', packCount: 1 }],
    ['a loaf', { query: 'loaf', count: 1 }],
    ['bananas 1kg', { query: 'bananas', ...createGramMeasure(1000) }],
    ['500 g mince', { query: 'mince', ...createGramMeasure(500) }],
    ['1,5 kg of potatoes', { query: 'potatoes', ...createGramMeasure(1500) }],
    ['flour 1,500 g', { query: 'flour', ...createGramMeasure(1500) }],
    ['flour 1.500 kg', { query: 'flour', ...createGramMeasure(1500) }],
    ['1½ kg carrots', { query: 'carrots', ...createGramMeasure(1500) }],
    ['half a kilo of carrots', { query: 'carrots', ...createGramMeasure(500) }],
    ['2x400g beans', { query: 'beans', packCount: 2, ...createGramMeasure(400) }],
    ['beans 400g x 2', { query: 'beans', packCount: 2, ...createGramMeasure(400) }],
    ['half a dozen eggs', { query: 'eggs', measure: { amount: 6, unit: 'pack' } }],
  ])('reads "%s"', ([text, expectedEntry]) => {
    expect(omitText(parseEntry(text))).toEqual(expectedEntry);
  });

  test.for(['7up', '2% milk', '00 flour', 'weetabix', '5012345678900'])('finds no amount in "%s"', (text) => {
    expect(parseEntry(text)).toEqual({ text, query: text });
  });
});

describe('parseList', () => {
  const expectedEntries = [
    { query: 'milk', count: 2 },
    { query: 'bananas', ...createGramMeasure(1500) },
    { query: 'eggs' },
  ];

  test.for([
    ['commas', '2 milk, bananas 1.5kg, eggs'],
    ['a decimal comma among commas', '2 milk,bananas 1,5kg,eggs'],
    ['a sentence', '2 milk, 1,5 kg bananas, and eggs.'],
    ['Windows lines with empty ones', '\uFEFF2 milk\r\n\r\nBANANAS 1.5 KG\r\neggs\r\n'],
    ['bullets', '• 2 milk\n- bananas 1.5kg\n* eggs'],
    ['check boxes and emoji', '- [ ] 2 milk\n☐ bananas 1.5kg\n🥚 eggs'],
    ['ordinals', '1. 2 milk\n2) bananas 1.5kg\n3. eggs'],
    ['a title and headings', 'Shopping list\nDairy:\nMilk: 2\nOther: bananas 1.5kg, eggs'],
    ['Markdown', '```text\n## Week 2\n**Fresh:**\n- **Milk**: 2\n- bananas 1.5kg\n- eggs\n```'],
    ['spreadsheet cells', 'Item\tQty\nMilk\t2\nBananas\t1,5 kg\nEggs\t'],
    ['amounts in the first column', '2;"Milk"\n1,5\u00a0kg;"Bananas"\n;"Eggs"'],
  ])('reads %s', ([, text]) => {
    expect(parseList(text).map(omitText)).toEqual(expectedEntries);
  });

  test('treats a comma after a multiplier as a separator', () => {
    expect(parseList('milk x2,500g mince').map(({ text }) => text)).toEqual(['milk x2', '500g mince']);
  });
});

describe('getListQuantity', () => {
  const packaged = { unit: 'each', step: 1, sellByWeight: false };
  const eggs = { ...packaged, name: 'Eggs', packSize: { amount: 6, unit: 'pack' } };
  const mince = { ...packaged, name: 'Mince', packSize: { amount: 500, unit: 'g' } };
  const milk = { ...packaged, name: 'Milk', packSize: { amount: 64, unit: 'fl oz' } };
  const spice = { ...packaged, name: 'Chinese 5 spice', packSize: null };
  const apples = { name: 'Apples', unit: 'kg', step: 0.25, sellByWeight: true, packSize: null };

  test.for<[string, any, number, boolean]>([
    ['12 eggs', eggs, 2, false],
    ['2 eggs', eggs, 1, true],
    ['eggs x2', eggs, 2, false],
    ['2 mince', mince, 2, false],
    ['mince 1kg', mince, 2, false],
    ['mince 400g', mince, 1, true],
    ['2 x 1l mince', mince, 2, true],
    ['a gallon of milk', milk, 2, false],
    ['5 spice', spice, 1, false],
    ['apples', apples, 0.25, false],
    ['apples 750 g', apples, 0.75, false],
    ['6 apples', apples, 0.25, true],
    ['apples 500g', { ...apples, unit: '100 g' }, 5, false],
  ])('converts "%s"', ([text, product, qty, isApproximate]) => {
    expect(getListQuantity(parseEntry(text), product)).toEqual({ qty, isApproximate });
  });

  test('returns a positive multiple of the step for any text', () => {
    const token = fc.constantFrom('0', '1', '25', ',', '.', '/', ' ', 'x', 'kg', 'g', 'pack', 'apples', '½');
    const property = fc.property(
      fc.string({ unit: token }),
      fc.constantFrom<any>(eggs, mince, apples),
      (text, product) => {
        const stepCount = getListQuantity(parseEntry(text), product).qty / product.step;
        expect(Number.isInteger(stepCount) && stepCount > 0).toBe(true);
      },
    );
    return fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
