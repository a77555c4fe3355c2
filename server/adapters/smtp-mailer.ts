import { createTransport } from 'nodemailer';
import type { Mailer } from '../src/ports';

const LOOPBACK_HOSTS = new Set(['localhost', '127.0.0.1', '[::1]']);

/** `url` is `smtp://user:password@host:587`, or `smtps://` for TLS from the first byte. */
export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    // Otherwise a server that offers no STARTTLS would be sent sign-in codes in the clear.
    requireTLS: !LOOPBACK_HOSTS.has(new URL(url).hostname),
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
