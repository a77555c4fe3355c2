import { createTransport } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import type { Mailer } from '../src/ports';
import { MAIL_CONCURRENCY } from '../src/mail/send-mail';

const LOOPBACK_HOSTS = new Set(['localhost', '127.0.0.1', '[::1]']);

const recipientError = z.object({ command: z.literal('RCPT TO'), responseCode: z.number() });

/** `url` is `smtp://user:password@host:587` for STARTTLS, or `smtps://` for implicit TLS. */
export function createSmtpMailer(url: string, from: string): Mailer {
  const [sender] = parseAddresses(from, { flatten: true });
  if (!sender?.address) throw new Error(`The sender "${from}" contains no email address`);
  const { address, name: defaultSenderName } = sender;

  const transport = createTransport({
    url,
    pool: true,
    maxConnections: MAIL_CONCURRENCY,
    // Without this, a server that does not offer STARTTLS would receive sign-in codes as plaintext.
    requireTLS: !LOOPBACK_HOSTS.has(new URL(url).hostname),
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  });

  return {
    async send({ senderName = defaultSenderName, ...mail }) {
      try {
        await transport.sendMail({
          ...mail,
          from: { name: senderName, address },
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
        return 'accepted';
      } catch (error) {
        const responseCode = recipientError.safeParse(error).data?.responseCode;
        if (responseCode === undefined) throw error;
        if (responseCode >= 500) return 'rejected';
        // The original message quotes the recipient's address, which must stay out of the log.
        throw new Error(`The SMTP server deferred the recipient with response code ${responseCode}`);
      }
    },
    close: () => transport.close(),
  };
}
