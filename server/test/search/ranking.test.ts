import { expect, test } from 'vitest';
import { SearchIndex } from '../../src/features/search/search-index';

function createIndex(...products) {
  const index = new SearchIndex();
  for (const product of products) {
    const fields = typeof product === 'string' ? { name: product } : product;
    index.setProduct({ id: fields.name, sku: '', brand: '', barcodes: [], categoryName: null, ...fields });
  }
  return index;
}

const catalog = createIndex(
  'Milk chocolate',
  'Whole milk',
  'Crème fraîche',
  'Tomato',
  'Mixed berries',
  'Smørrebrød',
  'Молоко',
  '有机牛奶',
  "Baker's flour",
  {
    name: 'Oat biscuits',
    sku: 'BIS-0017',
    brand: 'Hollybank',
    barcodes: ['0036000291452'],
    categoryName: 'Snacks',
  },
);

test.for([
  ['milk', 'Whole milk'],
  ['chocolate', 'Milk chocolate'],
  ['choc mil', 'Milk chocolate'],
  ['mlik', 'Whole milk'],
  ['choklate', 'Milk chocolate'],
  ['creme', 'Crème fraîche'],
  ['tomatoes', 'Tomato'],
  ['berry', 'Mixed berries'],
  ['smorrebrod', 'Smørrebrød'],
  ['bakers', "Baker's flour"],
  ['малоко', 'Молоко'],
  ['牛奶', '有机牛奶'],
  ['bis-0017', 'Oat biscuits'],
  ['036000291452', 'Oat biscuits'],
  ['hollybank', 'Oat biscuits'],
  ['snack', 'Oat biscuits'],
])('"%s" ranks %s first', ([query, expected]) => {
  expect(catalog.search(query)[0]).toBe(expected);
});

test.for(['%', 'quinoa', 'tomato milk', 'BIS-0018'])('"%s" matches nothing', (query) => {
  expect(catalog.search(query)).toEqual([]);
});

test('a size or a qualifier is not the head of a name', () => {
  const index = createIndex('Tuna in olive oil', 'Extra virgin olive oil 500 ml');
  expect(index.search('olive oil')[0]).toBe('Extra virgin olive oil 500 ml');
});

test('an exact SKU ranks above a name with the same tokens', () => {
  const index = createIndex('Vitamin B 12', { name: 'Butter beans in water', sku: 'B-12' });
  expect(index.search('b-12')[0]).toBe('Butter beans in water');
});

test('a known word is not corrected', () => {
  expect(createIndex('Milk', 'Mild cheddar').search('milk')).toEqual(['Milk']);
});

test('a known word is corrected when the query has no other match', () => {
  expect(createIndex('Milk', 'Mild cheddar').search('milk cheddar')).toEqual(['Mild cheddar']);
});
