import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { Input } from '@grocer/core/endpoint';
import type { importsApi } from '@grocer/core/imports/api';
import type { CatalogImport, ImportSettings } from '@grocer/core/imports/catalog-import';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { found } from '../../db/rows';
import { type CatalogImportRow, importFiles } from '../../db/tables/imports';
import { transact } from '../../db/transact';
import { branchToChange } from '../stores/branches';
import { findImport, isInImport, lockImport } from './import-storage';
import { parseUpload, stageImport } from './stage-import';

export async function updateImport(
  ctx: MemberContext,
  { importId, ...changes }: Input<typeof importsApi.update>,
): Promise<CatalogImport> {
  const key = { storeId: ctx.store.id, importId };
  const catalogImport = await findImport(ctx.db, key);
  checkNotStarted(catalogImport);
  const settings = mergeSettings(catalogImport.settings, changes);
  await branchToChange(ctx.db, key.storeId, settings.branchId);

  const file = found(await ctx.db.select().from(importFiles).where(isInImport(importFiles, key)), 'file');
  const parsedFile = await parseUpload(ctx, await promisify(gunzip)(file.gzippedBytes), settings);
  return transact(ctx, async (tx) => {
    checkNotStarted(await lockImport(tx, key));
    return stageImport(tx, ctx, key, settings, parsedFile);
  });
}

/** `mapping` and `decimalMark` describe one sheet, so selecting a sheet resets them. */
function mergeSettings(settings: ImportSettings, changes: Partial<ImportSettings>): ImportSettings {
  const { branchId, isCount } = settings;
  return { ...(changes.sheetName === undefined ? settings : { branchId, isCount }), ...changes };
}

function checkNotStarted({ state }: CatalogImportRow): void {
  if (state !== 'needs_input' && state !== 'ready')
    throw new Refusal('wrong_state', 'This import has already started.');
}
