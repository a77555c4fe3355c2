import { calendarDate } from '@grocer/core/fields';
import { money } from '@grocer/core/money';
import type { FieldCells } from './formats/format';
import { createCellError, type NumberFormat, parseMoneyCell } from './parse-cells';
import type { Sale } from './parsed-file';
import { type Problem, quoteCell, RowError } from './problem';

/** An unreadable sale adds to `warnings`, so that the product is still imported at its regular price. */
export function parseSale(
  fields: FieldCells,
  format: NumberFormat,
  warnings: Problem[],
): Sale | null | undefined {
  try {
    return parseSaleCells(fields, format);
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    warnings.push({ ...error.problem, reason: 'Sale price left out' });
    return undefined;
  }
}

/** Returns null for a sale price of 0, which states that the product is not on sale. */
function parseSaleCells(fields: FieldCells, format: NumberFormat): Sale | null | undefined {
  if (fields.salePrice === undefined) return undefined;
  const price = parseMoneyCell(fields.salePrice, 'salePrice', format).amount;
  if (price === 0) return null;
  const issue = money.safeParse(price).error?.issues[0];
  if (issue) throw createCellError('salePrice', issue.message);
  return { price, startDate: parseDate(fields, 'saleStartDate'), endDate: parseDate(fields, 'saleEndDate') };
}

/** Accepts only YYYY-MM-DD, with or without a time, because 03/04/2027 is ambiguous. */
function parseDate(fields: FieldCells, field: 'saleStartDate' | 'saleEndDate'): string | undefined {
  const cell = fields[field];
  if (cell === undefined) return undefined;
  const date = calendarDate.safeParse(String(cell).split(/[ T]/)[0]).data;
  if (!date) throw createCellError(field, `${quoteCell(cell)} is not a date like 2027-01-31.`);
  return date;
}
