import { startScratchSite } from '@grocer/dev/fixtures/scratch-site';
import { afterAll, afterEach } from 'vitest';
import { loopbackPushSender } from './push-service';

/** Each test file gets its own server and database. Each test opens its own shop in it. */
export const site = await startScratchSite(undefined, loopbackPushSender);

export async function query(text: string, ...values: unknown[]) {
  return (await site.server.services.db.$client.query(text, values)).rows;
}

afterEach(() => site.clock.set(new Date()));
afterAll(() => site.close());
