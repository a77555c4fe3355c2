import { cardsApi } from '@grocer/core/cards/api';
import type { Download, Input } from '@grocer/core/endpoint';
import { toHttpRequest } from '@grocer/core/request';
import { html } from 'hono/html';
import type { PublicContext } from '../../context';
import type { ChargeRow } from '../../db/tables/cards';

/** Stripe documents only HTTP(S) return URLs for its hosted page, so a phone returns through `getAppReturnPage`. */
export function getReturnUrl(publicUrl: string, { id: chargeId, returnTo }: ChargeRow): string {
  if (returnTo === 'web') return `${publicUrl}/payments/${chargeId}`;
  return publicUrl + toHttpRequest(cardsApi.getAppReturnPage, { chargeId }, {}).path;
}

/** The link is for browsers that open an app only in response to a tap. */
export async function getAppReturnPage(
  _ctx: PublicContext,
  { chargeId }: Input<typeof cardsApi.getAppReturnPage>,
): Promise<Download> {
  const appUrl = `grocer://payments/${chargeId}`;
  const page = await html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="color-scheme" content="light dark" />
      <meta http-equiv="refresh" content="0; url=${appUrl}" />
      <title>Back to the app</title>
      <style>
        body {
          font: 16px/1.5 system-ui;
          max-width: 22rem;
          margin: 30vh auto 0;
          padding: 0 1rem;
          text-align: center;
        }
        a {
          display: block;
          margin-top: 1.5rem;
          padding: 0.875rem;
          border-radius: 10px;
          font-weight: 600;
          text-decoration: none;
          color: Canvas;
          background: CanvasText;
        }
      </style>
      <main>
        <h1>Back to the app</h1>
        <p>The app shows whether your payment went through.</p>
        <a href="${appUrl}">Open the app</a>
      </main>
    </html>`;
  return { contentType: 'text/html; charset=utf-8', body: page.toString() };
}
