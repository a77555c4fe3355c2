import type { Job } from '../jobs/job';
import type { Mail } from '../ports';

/** Equal to the size of the SMTP connection pool. */
export const MAIL_CONCURRENCY = 5;

export const sendMail: Job<Mail> = {
  name: 'send-mail',
  concurrency: MAIL_CONCURRENCY,
  async run({ mailer, log }, mail) {
    const outcome = await mailer.send(mail);
    if (outcome === 'rejected')
      log.warn('The SMTP server permanently rejected a recipient; the mail is not retried');
  },
};
