import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { html } from 'hono/html';
import { formatFooter, type MailBlock, type MailBrand, type MailContent, type MailRow } from './mail-content';

extend([a11y]);

type Html = ReturnType<typeof html>;

/** Uses tables and inline styles, because mail clients support little else. `html` escapes every value. */
export function renderHtml({ subject, heading, blocks }: MailContent, brand: MailBrand): string {
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${subject}</title>
      </head>
      <body style="margin:0;padding:24px 12px;background:#f7f5f1">
        <table
          role="presentation"
          align="center"
          width="100%"
          cellspacing="0"
          style="max-width:560px;color:#1f1c18;font:16px/1.5 system-ui,Arial,sans-serif;overflow-wrap:anywhere"
        >
          <tr>
            <td style="padding:20px 24px;border-radius:16px 16px 0 0;${getBrandStyle(brand)}">
              ${renderBrand(brand)}
            </td>
          </tr>
          <tr>
            <td style="padding:24px 24px 8px;border-radius:0 0 16px 16px;background:#ffffff">
              <h1 style="margin:0 0 12px;font-size:24px;line-height:1.25">${heading}</h1>
              ${blocks.map((block) => renderBlock(block, brand))}
            </td>
          </tr>
          <tr>
            <td align="center" style="padding:16px;color:#686156;font-size:14px">${formatFooter(brand)}</td>
          </tr>
        </table>
      </body>
    </html>`;
  // `html` returns a promise only when an interpolated value is one.
  return (document as Awaited<Html>).toString();
}

function renderBrand({ name, logoUrl }: MailBrand): Html {
  const logo =
    logoUrl &&
    html`<img
      src="${logoUrl}"
      alt=""
      height="40"
      style="margin-right:8px;border:2px solid #ffffff;border-radius:10px;background:#ffffff;vertical-align:middle"
    />`;
  return html`${logo} <strong style="font-size:20px;vertical-align:middle">${name}</strong>`;
}

function renderBlock(block: MailBlock, brand: MailBrand): Html {
  switch (block.type) {
    case 'paragraph':
      return html`<p style="margin:0 0 16px">${block.text}</p>`;
    case 'code':
      return html`<p
        style="margin:0 0 16px;padding:16px;border-radius:10px;background:#f7f5f1;font-size:30px;font-weight:700;letter-spacing:4px;text-align:center"
      >
        ${block.code}
      </p>`;
    case 'table':
      return html`<table role="presentation" width="100%" cellspacing="0" style="margin-bottom:20px">
        ${block.rows.map(renderRow)}
      </table>`;
    case 'button':
      return html`<p style="margin:0 0 16px">
        <a
          href="${block.url}"
          style="display:inline-block;padding:12px 20px;border-radius:10px;font-weight:600;text-decoration:none;${getBrandStyle(brand)}"
          >${block.label}</a
        >
      </p>`;
  }
}

function renderRow({ label, value, bold }: MailRow): Html {
  const cellStyle = `padding:8px 0;border-bottom:1px solid #e5e1d9;vertical-align:top;font-weight:${bold ? 700 : 400}`;
  return html`<tr>
    <td style="${cellStyle};padding-right:16px;overflow-wrap:normal">${label}</td>
    <td align="right" style="${cellStyle};overflow-wrap:normal">${value}</td>
  </tr>`;
}

function getBrandStyle({ primaryColor }: MailBrand): string {
  const textColor = colord('#ffffff').isReadable(primaryColor) ? '#ffffff' : '#000000';
  return `background:${primaryColor};color:${textColor}`;
}
