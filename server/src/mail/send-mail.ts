import type { Job } from '../jobs/job';
import type { Mail } from '../ports';

export const sendMail: Job<Mail> = {
  name: 'send-mail',
  run: ({ mailer }, mail) => mailer.send(mail),
};
