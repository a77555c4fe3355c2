import type { Download } from '@grocer/core/endpoint';
import { escapeFormula } from '@grocer/core/imports/formula-escape';
import { type Options, stringify } from 'csv-stringify/sync';
import { runExpensiveTask } from '../../access/concurrency-limit';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext } from '../../context';

export const EXPORT_PAGE_SIZE = 1000;
export const EXPORTS_PER_USER: RateLimit = { name: 'csv-exports', tries: 600, perMinutes: 60 };

export type CsvColumn<Row> = [
  header: string,
  getCell: (row: Row) => string | number | boolean | null | undefined,
];

interface CsvExport<Row> {
  fileName: string;
  columns: CsvColumn<Row>[];
  /** Reads the rows that follow `lastRow`. An empty page ends the file. */
  readPage: (lastRow: Row | undefined) => Promise<Row[]>;
}

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  // A spreadsheet that splits on another delimiter would otherwise start a cell inside the text.
  quoted_match: /[;\t\r\n]/,
  cast: { string: escapeFormula, boolean: (value) => (value ? 'Yes' : 'No') },
};

/** Reads each page only when the client is ready for it, and holds no database connection in between. */
export async function streamCsv<Row>(
  ctx: MemberContext,
  { fileName, columns, readPage }: CsvExport<Row>,
): Promise<Download> {
  await spendTry(ctx, EXPORTS_PER_USER, ctx.userId);
  let lastRow: Row | undefined;
  const body = new ReadableStream<Uint8Array>({
    start(controller) {
      const headers = columns.map(([header]) => header);
      // Excel needs the byte-order mark to read UTF-8.
      controller.enqueue(Buffer.from(stringify([headers], { ...CSV_OPTIONS, bom: true })));
    },
    async pull(controller) {
      const rows = await runExpensiveTask(ctx.userId, () => readPage(lastRow));
      lastRow = rows.at(-1);
      const records = rows.map((row) => columns.map(([, getCell]) => getCell(row)));
      if (records.length > 0) controller.enqueue(Buffer.from(stringify(records, CSV_OPTIONS)));
      else controller.close();
    },
  });
  return { contentType: 'text/csv; charset=utf-8', fileName, body };
}
