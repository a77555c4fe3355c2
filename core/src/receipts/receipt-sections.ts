import { type BillLine, sumByTaxRate } from '../billing/bill-line';
import { mergeSavings } from '../checkout/discounts';
import { sum } from '../decimal';
import type { Money } from '../money';
import { formatReceiptNumber, type Receipt } from './receipt';

export interface ReceiptSection {
  name: 'Details' | 'Items' | 'Savings' | 'Tax';
  rows: { label: string; value: string; bold?: boolean }[];
}

/** Returns the content of a receipt or credit note, for the screen, the mail and the printed page alike. */
export function getReceiptSections(
  receipt: Receipt,
  formatMoney: (amount: Money) => string,
): ReceiptSection[] {
  const isCreditNote = receipt.kind === 'credit_note';
  const details = [
    { label: 'Date', value: receipt.issuedAtLabel },
    { label: 'Order', value: `#${receipt.orderNumber}` },
    {
      label: 'Receipt',
      value: isCreditNote ? formatReceiptNumber('receipt', receipt.orderReceiptNumber) : '',
    },
    { label: 'Customer', value: receipt.customerName },
    { label: 'Payment', value: receipt.paymentLabel },
    { label: 'Reason', value: receipt.reason },
  ];
  const total = { label: getTotalLabel(receipt), value: formatMoney(receipt.total), bold: true };
  const sections: ReceiptSection[] = [
    { name: 'Details', rows: details.filter((row) => row.value !== '') },
    { name: 'Items', rows: [...getItemRows(receipt, formatMoney), total] },
  ];
  const savingRows = mergeSavings(receipt.lines.flatMap((line) => line.savings ?? [])).map((saving) => ({
    label: `Saved with ${saving.name}`,
    value: formatMoney(saving.amount),
  }));
  if (savingRows.length > 0 && !isCreditNote) sections.push({ name: 'Savings', rows: savingRows });
  if (!receipt.pricesIncludeTax || receipt.lines.every((line) => line.taxRate === 0)) return sections;

  const taxRows = sumByTaxRate(receipt.lines).map((rate) => ({
    label: `Includes ${rate.taxRate}% tax on ${formatMoney(rate.total - rate.tax)}`,
    value: formatMoney(rate.tax),
  }));
  return [...sections, { name: 'Tax', rows: taxRows }];
}

function getTotalLabel({ kind, isWriteOff }: Receipt): string {
  if (kind === 'receipt') return 'Total';
  return isWriteOff ? 'Total no longer owed' : 'Total refunded';
}

/** Shows each line as it was priced in the shop, so tax that was added has rows of its own. */
function getItemRows(
  { lines, pricesIncludeTax }: Receipt,
  formatMoney: (amount: Money) => string,
): ReceiptSection['rows'] {
  const lineRows = lines.map((line) => ({
    label: getLineLabel(line),
    value: formatMoney(pricesIncludeTax ? line.total : line.total - line.tax),
  }));
  if (pricesIncludeTax) return lineRows;

  const taxRows = sumByTaxRate(lines.filter(({ taxRate }) => taxRate > 0)).map(({ taxRate, tax, total }) => ({
    label: `${taxRate}% tax on ${formatMoney(total - tax)}`,
    value: formatMoney(tax),
  }));
  if (taxRows.length === 0) return lineRows;
  const subtotal = sum(lines.map((line) => line.total - line.tax));
  return [...lineRows, { label: 'Before tax', value: formatMoney(subtotal), bold: true }, ...taxRows];
}

function getLineLabel({ isFee, name, qty, unit, sellByWeight, taxRate }: BillLine): string {
  const label = taxRate > 0 ? `${name} (${taxRate}% tax)` : name;
  if (qty === 0) return `Part of ${label}`;
  return isFee ? label : `${qty} ${sellByWeight ? unit : '×'} ${label}`;
}
