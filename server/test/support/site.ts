import { startScratchSite } from '@grocer/dev/fixtures/scratch-site';
import type { Site } from '@grocer/dev/server/start-site';
import { onTestFinished } from 'vitest';
import type { Settings } from '../../src/settings';
import { loopbackPushSender } from './push-service';

/** Each test file gets its own server and database. Each test opens its own shop in it. */
export let site: Site;

export async function startTestSite() {
  site = await startScratchSite(undefined, loopbackPushSender);
}

/** Changes the running server's settings until the current test ends. */
export function overrideSettings(overrides: Partial<Settings>) {
  const { settings } = site.server.services;
  const originalSettings = { ...settings };
  Object.assign(settings, overrides);
  onTestFinished(() => void Object.assign(settings, originalSettings));
}

export async function query(text: string, ...values: unknown[]) {
  return (await site.server.services.db.$client.query(text, values)).rows;
}
