import { moneyFormatter } from '@grocer/core/money';
import { getReceiptSections } from '@grocer/core/receipts/receipt-sections';
import { expect, test } from 'vitest';

function listAmountRows(pricesIncludeTax: boolean) {
  const lines = [
    { name: 'Cola', qty: 1, taxRate: 10, tax: 60, total: 660 },
    { name: 'Flour', qty: 1, taxRate: 0, tax: 0, total: 400 },
  ];
  const receipt: any = { kind: 'receipt', lines, total: 1060, pricesIncludeTax };
  return getReceiptSections(receipt, moneyFormatter('USD', 'en'))
    .filter(({ name }) => name !== 'Details')
    .flatMap(({ rows }) => rows.map(({ label, value }) => `${label}: ${value}`));
}

test('tax that is added to prices is listed between the items and the total', () => {
  expect(listAmountRows(false)).toEqual([
    '1 × Cola (10% tax): $6.00',
    '1 × Flour: $4.00',
    'Before tax: $10.00',
    '10% tax on $6.00: $0.60',
    'Total: $10.60',
  ]);
});

test('tax that is included in prices is listed after the total', () => {
  expect(listAmountRows(true)).toEqual([
    '1 × Cola (10% tax): $6.60',
    '1 × Flour: $4.00',
    'Total: $10.60',
    'Includes 0% tax on $4.00: $0.00',
    'Includes 10% tax on $6.00: $0.60',
  ]);
});
