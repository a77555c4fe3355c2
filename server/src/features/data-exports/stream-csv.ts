import type { Download } from '@grocer/core/endpoint';
import { escapeFormula } from '@grocer/core/imports/formula-escape';
import { type Options, stringify } from 'csv-stringify/sync';

export const EXPORT_PAGE_SIZE = 1000;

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
export function streamCsv<Row>({ fileName, columns, readPage }: CsvExport<Row>): Download {
  let lastRow: Row | undefined;
  const body = new ReadableStream<Uint8Array>({
    start(controller) {
      const headers = columns.map(([header]) => header);
      // Excel needs the byte-order mark to read UTF-8.
      controller.enqueue(Buffer.from(stringify([headers], { ...CSV_OPTIONS, bom: true })));
    },
    async pull(controller) {
      const rows = await readPage(lastRow);
      lastRow = rows.at(-1);
      const records = rows.map((row) => columns.map(([, getCell]) => getCell(row)));
      if (records.length > 0) controller.enqueue(Buffer.from(stringify(records, CSV_OPTIONS)));
      else controller.close();
    },
  });
  return { contentType: 'text/csv; charset=utf-8', fileName, body };
}
