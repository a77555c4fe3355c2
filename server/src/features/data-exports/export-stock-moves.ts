import type { DateRange } from '@grocer/core/date-range';
import type { Download } from '@grocer/core/endpoint';
import { moneyFigure } from '@grocer/core/money';
import { MOVE_REASON_LABELS } from '@grocer/core/stock/move-reasons';
import { createTimestampFormatter } from '../../calendar';
import type { MemberContext } from '../../context';
import { type ExportedMove, readStockMoves } from './read-stock-moves';
import { streamCsv } from './stream-csv';

export async function exportStockMoves(ctx: MemberContext, range: DateRange): Promise<Download> {
  const { timeZone, currency } = ctx.store;
  const pages = readStockMoves(ctx, range);
  const formatTimestamp = createTimestampFormatter(timeZone);
  return streamCsv<ExportedMove>(ctx, {
    fileName: `stock-movements-${range.from}-to-${range.to}.csv`,
    columns: [
      ['Time', ({ at }) => formatTimestamp(at)],
      ['Branch', ({ branchName }) => branchName],
      ['SKU', ({ sku }) => sku],
      ['Product', ({ name }) => name],
      ['Reason', ({ reason }) => MOVE_REASON_LABELS[reason]],
      ['Change', ({ delta }) => delta],
      ['Stock after', ({ stockAfter }) => stockAfter],
      ['Unit', ({ unit }) => unit],
      ['Waste at cost', ({ cost }) => (cost === null ? null : moneyFigure(cost, currency))],
      ['Order', ({ orderNumber }) => orderNumber],
      ['By', ({ userName }) => userName],
      ['Note', ({ note }) => note],
    ],
    readPage: async () => (await pages.next()).value ?? [],
  });
}
