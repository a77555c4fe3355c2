import { api } from '@grocer/core/api';
import { type Endpoint } from '@grocer/core/endpoint';
import { ROLES } from '@grocer/core/team/roles';
import { caller, signIn } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { site } from '../support/site';
import type { Sample } from './sample';

// `samples/<feature>.ts` says who should be let in, apart from the declaration, and gives a good request.
const samples = import.meta.glob('./samples/*.ts', { eager: true, import: 'samples' });
const endpoints = Object.entries(api).flatMap(([feature, group]) =>
  Object.entries<Endpoint>(group).map(([name, endpoint]) => {
    const sample: Sample = samples[`./samples/${feature}.ts`]?.[name];
    return { name: `${feature}.${name}`, endpoint, sample };
  }),
);

const ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/;

/** Our request once for each id in it, with that id swapped for its twin from their store. */
function withForeignIds(ours, theirs): unknown[] {
  if (typeof ours === 'string') return ID.test(ours) ? [theirs] : [];
  if (typeof ours !== 'object' || ours === null) return [];
  return Object.keys(ours).flatMap((key) =>
    withForeignIds(ours[key], theirs[key]).map((value) =>
      Array.isArray(ours) ? ours.with(Number(key), value) : { ...ours, [key]: value },
    ),
  );
}

describe.concurrent('every endpoint', () => {
  test.for(endpoints)('$name lets in only those it should', async ({ endpoint, sample }) => {
    const { who, args } = sample;
    const shop = await openShop(site);
    const storeId = shop.store.id;
    const { secret } = await shop.owner.call(api.tills.createKey, { name: 'Till' });
    const callers = {
      nobody: caller(site, { storeId }),
      till: caller(site, { storeId, token: secret }),
      stranger: (await signIn(site)).at(storeId),
      ...Object.fromEntries(ROLES.map((role) => [role, shop[role]])),
    };
    const getExpectedStatus = (name: string) => {
      if (who === 'public') return 200;
      if (who === 'till') return name === 'till' ? 200 : 401;
      if (name === 'nobody' || name === 'till') return 401;
      if (who === 'user' || who.includes(name)) return 200;
      return name === 'stranger' ? 404 : 403;
    };

    for (const [name, person] of Object.entries(callers)) {
      const actor = getExpectedStatus(name) === 200 && 'id' in person ? person : shop.owner;
      const response = await person.send(endpoint, (await args?.(shop, actor)) ?? {});
      expect(response.status, `${name}: ${await response.text()}`).toBe(getExpectedStatus(name));
    }
  });

  test.for(endpoints.filter(({ sample }) => Array.isArray(sample?.who) && sample.args))(
    "$name knows nothing of another store's ids",
    async ({ endpoint, sample: { args } }) => {
      const [ours, theirs] = await Promise.all([openShop(site), openShop(site)]);
      for (const request of withForeignIds(await args(ours, ours.owner), await args(theirs, theirs.owner))) {
        const response = await ours.owner.send(endpoint, request);
        expect(response.status, `${JSON.stringify(request)}: ${await response.text()}`).toBe(404);
      }
    },
  );
});
