import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { id, instant, requiredText, text } from '../fields';
import { pageOf } from '../page';
import { countedQuantity, createLinesSchema, stockChange } from '../stock/api';
import { OWNERS } from '../team/roles';

export const MAX_TILL_KEYS = 100;

const tillKey = z.object({
  id,
  name: z.string(),
  branchId: id,
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type TillKey = z.output<typeof tillKey>;

const batchKind = z.enum(['sale', 'return', 'restock', 'waste', 'count']);
export type BatchKind = z.output<typeof batchKind>;

const batchItem = z.object({
  barcode: text(100).optional(),
  sku: text(100).optional(),
  qty: countedQuantity,
});

export const tillsApi = {
  listKeys: endpoint({
    summary: 'List till keys, without their secrets',
    method: 'GET',
    path: '/stores/:storeId/till-keys',
    access: OWNERS,
    input: nothing,
    output: pageOf(tillKey),
  }),
  // Not idempotent, because the stored response would contain the secret.
  createKey: endpoint({
    summary: 'Create a till key for one branch. The secret is returned only once',
    method: 'POST',
    path: '/stores/:storeId/till-keys',
    access: OWNERS,
    input: z.object({ name: requiredText(80, 'Give the till a name.'), branchId: id.optional() }),
    output: tillKey.extend({ secret: z.string() }),
  }),
  revokeKey: endpoint({
    summary: 'Revoke a till key',
    method: 'DELETE',
    path: '/stores/:storeId/till-keys/:keyId',
    access: OWNERS,
    input: nothing,
    output: nothing,
  }),
  applyBatch: endpoint({
    summary:
      "Apply a till's stock changes to its branch. Items that cannot be applied are listed in `rejected`",
    method: 'POST',
    path: '/stores/:storeId/till/stock',
    access: 'till',
    idempotent: true,
    input: z.object({ kind: batchKind, items: createLinesSchema(batchItem) }),
    output: z.object({
      applied: z.array(stockChange),
      rejected: z.array(z.object({ index: z.int(), message: z.string() })),
    }),
  }),
};
