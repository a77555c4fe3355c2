import type { Download } from '@grocer/core/endpoint';
import { html, raw } from 'hono/html';
import type { MemberContext } from '../../context';
import { getShopLink } from './get-shop-link';

const POSTER_CSS = `
  @page { margin: 15mm }
  body { margin: 0; padding: 4mm; font: 16pt system-ui, sans-serif; text-align: center; color: #1f1c18 }
  main { max-width: 150mm; margin: auto; padding: 6%; border: 3mm solid; border-radius: 10mm }
  h1 { margin: 0; font-size: 34pt }
  h1, p { overflow-wrap: anywhere }
  img { width: 28mm; border-radius: 5mm }
  svg { width: 100%; max-width: 110mm }
`;

export async function getPoster({ settings, store }: MemberContext): Promise<Download> {
  const logoUrl = store.logoUrl && new URL(store.logoUrl, settings.publicUrl).href;
  const { url, qrCodeSvg } = await getShopLink({ settings, store });
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${store.name}</title>
        <style>
          ${raw(POSTER_CSS)}
        </style>
      </head>
      <body>
        <main style="border-color: ${store.primaryColor}">
          ${logoUrl && html`<img src="${logoUrl}" alt="" />`}
          <h1>${store.name}</h1>
          <p>Scan to shop online. We deliver to your door.</p>
          ${raw(qrCodeSvg)}
          <p><strong>${url}</strong></p>
          <p>Store code: <strong>${store.code}</strong></p>
        </main>
      </body>
    </html>`;
  return { contentType: 'text/html; charset=utf-8', body: page.toString(), fileName: 'shop-poster.html' };
}
