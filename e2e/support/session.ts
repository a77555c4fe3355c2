import type { Person } from '@grocer/dev/fixtures/person';
import type { BrowserContextOptions } from '@playwright/test';

/** The options of a browser context that is signed in as `person`, or signed out if that is null. */
export function getSessionOptions(site: { url: string }, person: Person | null): BrowserContextOptions {
  const session = person && {
    token: person.token,
    user: { id: person.id, email: person.email, name: person.name },
  };
  const localStorage = session ? [{ name: 'grocer.session', value: JSON.stringify(session) }] : [];
  return { baseURL: site.url, storageState: { cookies: [], origins: [{ origin: site.url, localStorage }] } };
}
