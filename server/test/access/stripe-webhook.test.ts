import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { postSignedEvent } from '@grocer/dev/stripe/event-sender';
import { beforeEach, expect, test, vi } from 'vitest';
import { CHARGE_ID_KEY } from '../../adapters/stripe/metadata';
import { openStripeShop, processEvents, setUpStripeSite, site } from '../support/stripe';
import { watchTables } from './watch-tables';

// The webhook has no endpoint declaration, so `access.test.ts` generates no input for it.

await setUpStripeSite();
const shop = await openStripeShop();
const { chargeId } = await shop.placeCardOrder();
await processEvents();
const [endpoint] = shop.account.webhookEndpoints.values();

const INVALID_JSON_VALUES = Object.entries({
  'a boolean': 'true',
  'a huge number': '1e999',
  null: 'null',
  'a NUL': '"a\\u0000b"',
  'a lone surrogate': '"a\\ud800b"',
  'a long string': `"${'9'.repeat(200_000)}"`,
  'a long array': JSON.stringify(Array(20_000).fill(null)),
  'a deep array': '['.repeat(20_000) + ']'.repeat(20_000),
  'a deep object': `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
});

const createEvent = (chargeIdJson: string) =>
  `{"object":"event","data":{"object":{"metadata":{"${CHARGE_ID_KEY}":${chargeIdJson}}}}}`;
const VALID_EVENT = createEvent(`"${chargeId}"`);

let enqueue;
let listChangedTables;
beforeEach(async () => {
  listChangedTables = await watchTables(site);
  enqueue = vi.spyOn(site.server.services.jobs, 'enqueue');
});

/** Returns `status`, with everything that the test has written. */
async function getOutcome(status: number) {
  return { status, changedTables: await listChangedTables(), jobCount: enqueue.mock.calls.length };
}

const NO_CHANGES = { changedTables: [], jobCount: 0 };

test('the valid event, from which the others differ, enqueues a job', async () => {
  const status = await postSignedEvent(endpoint, VALID_EVENT);
  expect(await getOutcome(status)).toMatchObject({ status: 200, jobCount: 1 });
});

test.for([
  ...INVALID_JSON_VALUES,
  ['empty', ''],
  ['truncated', VALID_EVENT.slice(0, -1)],
  ['followed by a NUL byte', `${VALID_EVENT}\0`],
])('a signed body that is %s is refused', async ([, body]) => {
  const status = await postSignedEvent(endpoint, body);
  expect(await getOutcome(status)).toEqual({ status: 400, ...NO_CHANGES });
});

test.for(INVALID_JSON_VALUES)('a signed event whose data is %s is refused', async ([, json]) => {
  const status = await postSignedEvent(endpoint, `{"object":"event","data":${json}}`);
  expect(await getOutcome(status)).toEqual({ status: 400, ...NO_CHANGES });
});

// It may be about another system's payment, and Stripe would resend a refused event for days.
test.for(INVALID_JSON_VALUES)('a signed event whose charge id is %s is ignored', async ([, json]) => {
  const status = await postSignedEvent(endpoint, createEvent(json));
  expect(await getOutcome(status)).toEqual({ status: 200, ...NO_CHANGES });
});

test.for(INVALID_JSON_VALUES)('a signed event whose payment id is %s is ignored', async ([, json]) => {
  const status = await postSignedEvent(
    endpoint,
    `{"object":"event","data":{"object":{"payment_intent":${json}}}}`,
  );
  expect(await getOutcome(status)).toEqual({ status: 200, ...NO_CHANGES });
});

test.for([
  ['empty', ''],
  ['without values', 't=,v1='],
  ['not hexadecimal', `t=1e999,v1=${'é'.repeat(64)}`],
  ['repeated', `t=1${',v1=0'.repeat(2000)}`],
])('a signature that is %s is refused', async ([, signature]) => {
  const headers = { 'Stripe-Signature': signature };
  const { status } = await fetch(endpoint.url, { method: 'POST', headers, body: VALID_EVENT });
  expect(await getOutcome(status)).toEqual({ status: 400, ...NO_CHANGES });
});

test.for([
  ['a malformed store id', endpoint.url.replace(shop.store.id, '-1%00')],
  ['an unknown store id', endpoint.url.replace(shop.store.id, randomUUID())],
  ['a malformed account id', endpoint.url.replace('/webhook', '%00/webhook')],
])('a path with %s is not found', async ([, url]) => {
  const status = await postSignedEvent({ ...endpoint, url }, VALID_EVENT);
  expect(await getOutcome(status)).toEqual({ status: 404, ...NO_CHANGES });
});

test.for([
  ['declared', { 'Content-Length': 250_001 }, '{'],
  ['chunked', {}, ' '.repeat(250_001)],
] as const)('an oversized body is refused before it ends: %s', async ([, headers, bodyStart]) => {
  const outgoing = request(endpoint.url, { method: 'POST', headers });
  outgoing.write(bodyStart);
  const [response] = await once(outgoing, 'response');
  response.destroy();
  expect(await getOutcome(response.statusCode)).toEqual({ status: 413, ...NO_CHANGES });
});
