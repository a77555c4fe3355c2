import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { Input } from '@grocer/core/endpoint';
import type { importsApi } from '@grocer/core/imports/api';
import { type CatalogImport, ZERO_COUNTS } from '@grocer/core/imports/catalog-import';
import { truncateText } from '../../catalog-file/problem';
import type { MemberContext } from '../../context';
import { createId } from '../../db/create-id';
import { catalogImports, importFiles } from '../../db/tables/imports';
import { transact } from '../../db/transact';
import { branchToChange } from '../stores/branches';
import { deleteUnlistedImports } from './delete-old-imports';
import { parseUpload, stageImport } from './stage-import';

export async function createImport(
  ctx: MemberContext,
  { file, branchId }: Input<typeof importsApi.create>,
): Promise<CatalogImport> {
  const key = { storeId: ctx.store.id, importId: createId() };
  const branch = await branchToChange(ctx.db, key.storeId, branchId);
  const settings = { branchId: branch.id, isCount: false };
  const bytes = await file.bytes();
  const parsedFile = await parseUpload(ctx, bytes, settings);
  const gzippedBytes = await promisify(gzip)(bytes, { level: constants.Z_BEST_SPEED });

  return transact(ctx, async (tx) => {
    const createdAt = ctx.clock.now();
    await tx.insert(catalogImports).values({
      storeId: key.storeId,
      id: key.importId,
      userId: ctx.userId,
      fileName: truncateText(file.name.replaceAll('\0', '')),
      state: 'needs_input',
      settings,
      layout: parsedFile.layout,
      counts: ZERO_COUNTS,
      createdAt,
      startedAt: createdAt,
    });
    await tx.insert(importFiles).values({ ...key, gzippedBytes });
    await deleteUnlistedImports(tx, key.storeId);
    return stageImport(tx, ctx, key, settings, parsedFile);
  });
}
