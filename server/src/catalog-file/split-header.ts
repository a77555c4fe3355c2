import { type Cell, parseNumber, splitPrice } from '@grocer/core/imports/numbers';
import { countKnownHeaders } from './match-columns';
import type { SheetRow } from './parsed-file';

export const HEADER_SEARCH_ROWS = 30;

export interface Table {
  /** Empty strings if the sheet has no header row. */
  headers: string[];
  rows: SheetRow[];
}

/** Separates the header from the data, and discards any title above it. */
export function splitHeader(rows: SheetRow[]): Table {
  const topRows = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => cells);
  const headerIndex = findKnownHeader(topRows) ?? findUnknownHeader(topRows);
  const width = Math.max(...topRows.map((cells) => cells.length));
  return {
    headers: topRows[headerIndex]?.map(String) ?? Array.from({ length: width }, () => ''),
    rows: rows.slice(headerIndex + 1),
  };
}

function findKnownHeader(topRows: Cell[][]): number | undefined {
  const counts = topRows.map(countKnownHeaders);
  const maxCount = Math.max(...counts);
  return maxCount >= 2 ? counts.indexOf(maxCount) : undefined;
}

/** Returns the index of the fullest row above the first row of data, or -1 if there is none. */
function findUnknownHeader(topRows: Cell[][]): number {
  const filledCounts = topRows.map((cells) => cells.filter((cell) => cell !== '').length);
  const dataIndex = topRows.findIndex((cells, index) => filledCounts[index] !== 1 && cells.some(isNumeric));
  if (dataIndex === -1) return 0;
  const countsAboveData = filledCounts.slice(0, dataIndex);
  return countsAboveData.lastIndexOf(Math.max(2, ...countsAboveData));
}

function isNumeric(cell: Cell): boolean {
  return !Number.isNaN(parseNumber(splitPrice(cell)?.figure ?? '', '.'));
}
