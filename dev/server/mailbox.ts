import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import { Hono } from 'hono';
import { html } from 'hono/html';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string | undefined;
}

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  received: ReceivedMail[];
  page: Hono;
  close: () => Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent, and a page to read it on. */
export async function openMailbox(): Promise<Mailbox> {
  const received: ReceivedMail[] = [];

  async function keep(message: NodeJS.ReadableStream): Promise<void> {
    const mail = await PostalMime.parse(await buffer(message));
    received.unshift({
      to: mail.to?.[0]?.address ?? '',
      subject: mail.subject ?? '',
      text: mail.text ?? '',
      html: mail.html,
    });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (message, _session, done) => callbackify(keep)(message, done),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    received,
    page: new Hono().get('/', (c) => c.html(renderPage(received))),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

function renderPage(received: ReceivedMail[]): ReturnType<typeof html> {
  const letters = received.slice(0, 50).map(
    ({ to, subject, text }) =>
      html`<article>
        <h2>${subject}</h2>
        <small>To ${to}</small>
        <p>${text}</p>
      </article>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width" />
      <meta http-equiv="refresh" content="5" />
      <title>Mailbox</title>
      <style>
        body {
          font: 16px/1.5 system-ui;
          max-width: 40rem;
          margin: 2rem auto;
          padding: 0 1rem;
        }
        article {
          border-top: 1px solid #ccc;
        }
        p {
          white-space: pre-line;
        }
      </style>
      <h1>Mailbox</h1>
      ${letters.length > 0 ? letters : 'Mail that the app sends appears here.'}
    </html>`;
}
