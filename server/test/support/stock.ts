import { randomUUID } from 'node:crypto';
import { api } from '@grocer/core/api';
import { DAY } from '@grocer/core/clock';
import { SHOP } from '@grocer/dev/fixtures/places';
import type { Shop } from '@grocer/dev/fixtures/shop';

export const getFutureDate = (days: number) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);

export function receiveProduct(shop: Shop, product: { id: string }, qty: number, useBy?: string) {
  const items = [{ productId: product.id, qty, useBy }];
  return shop.staff.call(api.stock.receive, { branchId: shop.branchId, items });
}

export async function listLots(shop: Shop, branchId = shop.branchId) {
  return (await shop.staff.call(api.stock.listExpiring, { branchId, days: 30 })).items;
}

export async function listMoves(shop: Shop, product: { id: string }, branchId = shop.branchId) {
  return (await shop.staff.call(api.stock.listMoves, { productId: product.id, branchId })).items;
}

export async function createSecondBranch(shop: Shop) {
  return (await shop.owner.call(api.stores.createBranch, { ...SHOP, name: `Branch ${randomUUID()}` })).id;
}
