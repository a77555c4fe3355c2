import { site } from './site';

/** Runs the sweeps and the queued jobs, then lists the mail that `email` has received, oldest first. */
export async function listMailTo(email: string) {
  await site.server.catchUp();
  return site.mailbox.received.filter(({ to }) => to === email).toReversed();
}
