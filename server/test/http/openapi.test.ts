import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { features } from '../../src/features';
import { site } from '../support/site';

const document = await (await fetch(`${site.url}/api/v1/openapi.json`)).json();
const operations: any[] = Object.values(document.paths).flatMap(Object.values);
const getOperation = (id: string) => operations.find(({ operationId }) => operationId === id);

test('the served document is valid OpenAPI 3.1', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
});

test('it has one operation for each route', () => {
  expect(operations).toHaveLength(features.flatMap(({ routes }) => routes).length);
});

test.for([
  ['shop.findStore', []],
  ['orders.list', [{ sessionToken: [] }]],
  ['tills.applyBatch', [{ tillKey: [] }]],
])('%s has the security %j', ([id, security]: any) => {
  expect(getOperation(id).security).toEqual(security);
});

test('the input of a GET is described as query parameters', () => {
  expect(getOperation('delivery.findZone').parameters).toMatchObject([
    { name: 'storeId', in: 'path', required: true },
    { name: 'lat', in: 'query', required: true, schema: { type: 'number' } },
    { name: 'lng', in: 'query', required: true, schema: { type: 'number' } },
  ]);
});

test('an idempotent operation lists the Idempotency-Key header', () => {
  expect(getOperation('checkout.placeOrder').parameters.at(-1)).toMatchObject({
    name: 'Idempotency-Key',
    in: 'header',
  });
});

test('an upload is described as multipart form data', () => {
  expect(getOperation('images.upload').requestBody.content).toMatchObject({
    'multipart/form-data': { schema: { properties: { file: { format: 'binary' } }, required: ['file'] } },
  });
});

test('a download is described as binary', () => {
  expect(getOperation('billing.exportAccounts').responses[200].content['*/*'].schema.format).toBe('binary');
});
