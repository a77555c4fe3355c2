import { api } from '@grocer/core/api';
import { type Endpoint, hasBody } from '@grocer/core/endpoint';
import { ROLES } from '@grocer/core/team/roles';
import { caller, signIn } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { memoize, once, sortBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { getMaxBodyBytes } from '../../src/http/read-body';
import { site } from '../support/site';
import { generateBoundaryInputs, generateForeignIdInputs, generateInvalidInputs } from './generate-inputs';
import { sendRawBody } from './raw-requests';
import type { Sample } from './sample';
import { watchTables } from './watch-tables';

// `samples/<feature>.ts` states who is authorized, independently of the declaration, and gives a valid request.
const samples = import.meta.glob('./samples/*.ts', { eager: true, import: 'samples' });
const endpoints = Object.entries(api).flatMap(([feature, group]) =>
  Object.entries<Endpoint>(group).map(([name, endpoint]) => {
    const sample: Sample = samples[`./samples/${feature}.ts`]?.[name];
    return { name: `${feature}.${name}`, feature, endpoint, sample };
  }),
);

const MALFORMED_BODIES = ['{"unterminated', 'null', '['.repeat(20_000) + ']'.repeat(20_000)];

async function createTenant() {
  const shop = await openShop(site);
  const storeId = shop.store.id;
  const { secret: tillKey } = await shop.owner.call(api.tills.createKey, { name: 'Till' });
  const callers = {
    anonymous: caller(site, { storeId }),
    till: caller(site, { storeId, token: tillKey }),
    nonMember: (await signIn(site)).at(storeId),
    ...Object.fromEntries(ROLES.map((role) => [role, shop[role]])),
  };
  return { shop, tillKey, callers };
}

// Opening a shop is the main cost, so a feature's GET endpoints share one, and so do its foreign ids.
const getReadTenant = memoize((_feature: string) => createTenant());
const getForeignShop = memoize((_feature: string) => openShop(site));

function getExpectedStatus({ who }: Sample, callerName: string) {
  if (who === 'public') return 200;
  if (who === 'till') return callerName === 'till' ? 200 : 401;
  if (callerName === 'anonymous' || callerName === 'till') return 401;
  if (who === 'user' || who.includes(callerName)) return 200;
  return callerName === 'nonMember' ? 404 : 403;
}

test('every endpoint has a sample', () => {
  expect(endpoints.filter(({ sample }) => !sample).map(({ name }) => name)).toEqual([]);
});

describe.for(endpoints.filter(({ sample }) => sample))('$name', ({ feature, endpoint, sample }) => {
  const isRead = endpoint.method === 'GET';
  const createArgs = async (shop, person = shop.owner) => (await sample.args?.(shop, person)) ?? {};

  const getFixture = once(async () => {
    const { shop, tillKey, callers } = await (isRead ? getReadTenant(feature) : createTenant());
    const credentials = { storeId: shop.store.id, token: sample.who === 'till' ? tillKey : shop.owner.token };
    return { shop, callers, credentials, validArgs: await createArgs(shop) };
  });

  async function sendInputs(generateInputs: typeof generateInvalidInputs) {
    const { credentials, validArgs } = await getFixture();
    const results = [];
    for (const { label, args } of generateInputs(endpoint, validArgs)) {
      const response = await caller(site, credentials).send(endpoint, args);
      await response.arrayBuffer();
      results.push({ label, status: response.status });
    }
    return results;
  }

  test('refuses invalid input, and changes nothing', async () => {
    await getFixture();
    const listChangedTables = isRead ? () => [] : await watchTables(site);

    const results = await sendInputs(generateInvalidInputs);

    expect(results.filter(({ status }) => status !== 400 && status !== 404)).toEqual([]);
    // Authentication records the last use of a till key.
    expect(await listChangedTables()).toEqual(sample.who === 'till' && !isRead ? ['till_keys'] : []);
  });

  if (hasBody(endpoint)) {
    test('refuses a malformed body', async () => {
      const { credentials, validArgs } = await getFixture();
      for (const body of MALFORMED_BODIES) {
        expect(await sendRawBody(endpoint, validArgs, { ...credentials, body })).toBe(400);
      }
    });

    test('refuses an oversized body before receiving it', async () => {
      const { credentials, validArgs } = await getFixture();
      const contentLength = getMaxBodyBytes(endpoint) + 1;
      expect(await sendRawBody(endpoint, validArgs, { ...credentials, body: '{', contentLength })).toBe(413);
    });
  }

  if (Array.isArray(sample.who) && sample.args) {
    test("responds with 404 to another store's ids", async () => {
      const { shop, validArgs } = await getFixture();
      const foreignArgs = await createArgs(await getForeignShop(feature));
      for (const args of generateForeignIdInputs(validArgs, foreignArgs)) {
        const response = await shop.owner.send(endpoint, args);
        expect(response.status, `${JSON.stringify(args)}: ${await response.text()}`).toBe(404);
      }
    });
  }

  test('authorizes only the callers in its sample', async () => {
    const { shop, callers, validArgs } = await getFixture();
    // Refused callers go first, because an accepted request can end their memberships.
    const sortedCallers = sortBy(Object.entries(callers), [([name]) => -getExpectedStatus(sample, name)]);
    for (const [callerName, person] of sortedCallers) {
      const expectedStatus = getExpectedStatus(sample, callerName);
      const args =
        expectedStatus === 200 ? await createArgs(shop, 'id' in person ? person : shop.owner) : validArgs;
      const response = await person.send(endpoint, args);
      expect(response.status, `${callerName}: ${await response.text()}`).toBe(expectedStatus);
    }
  });

  // Last, because an accepted boundary value can leave the shop unfit for the sample.
  test('has no server error for boundary values', async () => {
    const results = await sendInputs(generateBoundaryInputs);
    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });
});
