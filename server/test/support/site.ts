import { startScratchSite } from '@grocer/dev/fixtures/scratch-site';
import type { Site } from '@grocer/dev/server/start-site';
import { loopbackPushSender } from './push-service';

/** Each test file gets its own server and database. Each test opens its own shop in it. */
export let site: Site;

export async function startTestSite() {
  site = await startScratchSite(undefined, loopbackPushSender);
}

export async function query(text: string, ...values: unknown[]) {
  return (await site.server.services.db.$client.query(text, values)).rows;
}
