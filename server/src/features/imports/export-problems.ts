import type { Download, Input } from '@grocer/core/endpoint';
import type { importsApi } from '@grocer/core/imports/api';
import type { Cell } from '@grocer/core/imports/numbers';
import { and, gt, sql } from 'drizzle-orm';
import type { SheetRow } from '../../catalog-file/parsed-file';
import type { MemberContext } from '../../context';
import { importProblems } from '../../db/tables/imports';
import { type CsvColumn, EXPORT_PAGE_SIZE, streamCsv } from '../data-exports/stream-csv';
import { findImport, isInImport } from './import-storage';

interface ProblemRow extends SheetRow {
  isSkipped: boolean;
  message: string;
}

export async function exportProblems(
  ctx: MemberContext,
  { importId }: Input<typeof importsApi.exportProblems>,
): Promise<Download> {
  const { db, store } = ctx;
  const key = { storeId: store.id, importId };
  const { fileName, layout } = await findImport(db, key);
  return streamCsv<ProblemRow>(ctx, {
    fileName: `${fileName.replace(/\.\w+$/, '')}-problems.csv`,
    columns: [
      ['Row', ({ row }) => row],
      ['Skipped', ({ isSkipped }) => isSkipped],
      ['Problem', ({ message }) => message],
      ...layout.columns.map(({ header }, index): CsvColumn<ProblemRow> => [
        header,
        ({ cells }) => cells[index],
      ]),
      ['', ({ cells }) => cells.slice(layout.columns.length).join(' ')],
    ],
    readPage: (last) =>
      db
        .select({
          row: importProblems.row,
          isSkipped: sql<boolean>`bool_or(${importProblems.isSkipped})`,
          message: sql<string>`string_agg(${importProblems.message}, ' ' order by ${importProblems.id})`,
          cells: sql<Cell[]>`jsonb_agg(${importProblems.cells}) -> 0`,
        })
        .from(importProblems)
        .where(and(isInImport(importProblems, key), last && gt(importProblems.row, last.row)))
        .groupBy(importProblems.row)
        .orderBy(importProblems.row)
        .limit(EXPORT_PAGE_SIZE),
  });
}
