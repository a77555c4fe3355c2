import { expect, test } from 'vitest';
import { applyStockLevels } from '../src/stock/apply-stock-levels';

const milk = { id: 'milk', branchId: 'branch', stock: 5, stockVersion: 3, bundleItems: [] };
const component = { name: '', unit: 'kg', sellByWeight: true, stock: 10, stockVersion: 1 };
const bundle = {
  ...milk,
  id: 'bundle',
  bundleItems: [
    { ...component, productId: 'apples', qty: 0.1 },
    { ...component, productId: 'pears', qty: 2 },
  ],
};

test('a newer level replaces the fetched stock', () => {
  expect(applyStockLevels(milk, () => ({ stock: 2, stockVersion: 4 })).stock).toBe(2);
});

test('an older level is ignored', () => {
  expect(applyStockLevels(milk, () => ({ stock: 9, stockVersion: 2 })).stock).toBe(5);
});

test.for([
  { appleStock: 0.3, expectedStock: 3 },
  { appleStock: 0.29, expectedStock: 2 },
  { appleStock: -1, expectedStock: 0 },
  { appleStock: 50, expectedStock: 5 },
])('a bundle follows its scarcest component: $appleStock kg of apples', ({ appleStock, expectedStock }) => {
  const levels = new Map([['apples', { stock: appleStock, stockVersion: 2 }]]);
  expect(applyStockLevels(bundle, (productId) => levels.get(productId)).stock).toBe(expectedStock);
});
