import type { Download, Input } from '@grocer/core/endpoint';
import { moneyFormatter } from '@grocer/core/money';
import type { receiptsApi } from '@grocer/core/receipts/api';
import { getReceiptTitle, type Receipt } from '@grocer/core/receipts/receipt';
import { getReceiptSections, type ReceiptSection } from '@grocer/core/receipts/receipt-sections';
import { html } from 'hono/html';
import type { MemberContext } from '../../context';
import { found } from '../../db/rows';
import type { StoreRow } from '../../db/tables/stores';
import { listReceipts } from './list-receipts';

type Html = ReturnType<typeof html>;

export async function printReceipt(
  ctx: MemberContext,
  { orderId, receiptId }: Input<typeof receiptsApi.print>,
): Promise<Download> {
  const { items } = await listReceipts(ctx, { orderId });
  const receipt = found(
    items.filter(({ id }) => id === receiptId),
    'receipt',
  );
  return { contentType: 'text/html; charset=utf-8', body: String(await renderPage(ctx.store, receipt)) };
}

/** One black column, so that the page fits a till roll as well as A4. `html` escapes every value. */
function renderPage(store: StoreRow, receipt: Receipt): Html {
  const title = getReceiptTitle(receipt);
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <title>${title}</title>
      <style>
        body {
          max-width: 150mm;
          margin: 0 auto;
          font:
            10pt/1.4 system-ui,
            sans-serif;
        }
        h1 {
          margin-bottom: 0;
        }
        p {
          margin: 0;
          white-space: pre-line;
        }
        table {
          width: 100%;
          padding: 0.75em 0;
          border-top: 1px solid;
        }
        td {
          vertical-align: top;
        }
        td + td {
          padding-left: 1em;
          text-align: right;
          font-variant-numeric: tabular-nums;
        }
        .total td {
          padding-top: 0.5em;
          font-size: 12pt;
          font-weight: 700;
        }
      </style>
      <h1>${store.name}</h1>
      <p>${receipt.sellerDetails}</p>
      <h2>${title}</h2>
      ${getReceiptSections(receipt, moneyFormatter(store.currency, 'en')).map(renderSection)}
    </html>`;
}

function renderSection({ name, rows }: ReceiptSection): Html {
  const tableRows = rows.map(
    ({ label, value, bold }) =>
      html`<tr class="${bold ? 'total' : ''}">
        <td>${label}</td>
        <td>${value}</td>
      </tr>`,
  );
  return html`<table aria-label="${name}">
    ${tableRows}
  </table>`;
}
