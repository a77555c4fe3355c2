import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import { Hono } from 'hono';
import { html } from 'hono/html';
import PostalMime, { type Address } from 'postal-mime';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';

export interface ReceivedMail {
  connectionId: string;
  from: Address | undefined;
  to: string;
  replyTo: string | undefined;
  subject: string;
  text: string;
  html: string | undefined;
}

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  received: ReceivedMail[];
  /** Responds to the next `RCPT TO` for `email` with this SMTP error code. */
  failOnce: (email: string, responseCode: number) => void;
  /** Accepts further mail without parsing or storing it, for load tests. */
  stopRecording: () => void;
  page: Hono;
  close: () => Promise<void>;
}

/** Starts a real SMTP server on loopback that stores received mail, with a page that displays it. */
export async function openMailbox(): Promise<Mailbox> {
  const received: ReceivedMail[] = [];
  const pendingFailures = new Map<string, number>();
  let isRecording = true;

  async function storeMail(message: NodeJS.ReadableStream, session: SMTPServerSession): Promise<void> {
    const source = await buffer(message);
    if (!isRecording) return;
    const mail = await PostalMime.parse(source);
    received.unshift({
      connectionId: session.id,
      from: mail.from,
      to: mail.to?.[0]?.address ?? '',
      replyTo: mail.replyTo?.[0]?.address,
      subject: mail.subject ?? '',
      text: mail.text ?? '',
      html: mail.html,
    });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      const responseCode = pendingFailures.get(address);
      pendingFailures.delete(address);
      done(responseCode ? Object.assign(new Error(`Cannot deliver to ${address}`), { responseCode }) : null);
    },
    onData: callbackify(storeMail),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  // A client that is killed while sending resets its connection, which must not crash this process.
  smtp.on('error', (error) => console.warn(`SMTP connection error: ${error.message}`));

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    received,
    failOnce: (email, responseCode) => void pendingFailures.set(email, responseCode),
    stopRecording: () => void (isRecording = false),
    page: new Hono()
      .get('/', (c) => c.html(renderPage(received)))
      .get('/:number', (c) => {
        // Mail is numbered from 1, oldest first, so that a link stays valid as more arrives.
        const body = received.at(-Number(c.req.param('number')))?.html;
        return body ? c.html(body) : c.notFound();
      }),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

function renderPage(received: ReceivedMail[]): ReturnType<typeof html> {
  const articles = received.slice(0, 50).map(
    ({ to, subject, text }, index) =>
      html`<article>
        <h2>${subject}</h2>
        <small>To ${to} · <a href="/dev/mail/${received.length - index}">View as HTML</a></small>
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
      ${articles.length > 0 ? articles : 'Mail that the app sends appears here.'}
    </html>`;
}
