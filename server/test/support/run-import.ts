import { api } from '@grocer/core/api';
import type { Shop } from '@grocer/dev/fixtures/shop';
import { uploadCsv } from './imports';
import { site } from './site';

/** Applies the import, runs its jobs and returns its result. */
export async function applyImport(shop: Shop, { id: importId }: { id: string }, options = {}) {
  await shop.owner.call(api.imports.apply, { importId, ...options });
  await site.server.catchUp();
  return shop.owner.call(api.imports.get, { importId });
}

export async function importCsv(shop: Shop, ...lines: string[]) {
  return applyImport(shop, await uploadCsv(shop, ...lines));
}
