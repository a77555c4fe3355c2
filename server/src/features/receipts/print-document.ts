import type { Download } from '@grocer/core/endpoint';
import type { ReceiptSection } from '@grocer/core/receipts/receipt-sections';
import { html } from 'hono/html';

type Html = ReturnType<typeof html>;

export interface DocumentSection extends Pick<ReceiptSection, 'rows'> {
  name: string;
}

interface PrintableDocument {
  heading: string;
  details: string;
  title: string;
  sections: DocumentSection[];
}

export async function printDocument(document: PrintableDocument): Promise<Download> {
  return { contentType: 'text/html; charset=utf-8', body: String(await renderPage(document)) };
}

/** One black column, so that the page fits a till roll as well as A4. `html` escapes every value. */
function renderPage({ heading, details, title, sections }: PrintableDocument): Html {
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
      <h1>${heading}</h1>
      <p>${details}</p>
      <h2>${title}</h2>
      ${sections.map(renderSection)}
    </html>`;
}

function renderSection({ name, rows }: DocumentSection): Html {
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
