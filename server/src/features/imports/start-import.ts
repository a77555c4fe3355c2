import type { Input } from '@grocer/core/endpoint';
import type { importsApi } from '@grocer/core/imports/api';
import { type CatalogImport, ZERO_COUNTS } from '@grocer/core/imports/catalog-import';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { catalogImports, importFiles } from '../../db/tables/imports';
import { transact } from '../../db/transact';
import { applyImport } from './apply-import';
import { presentImport } from './get-import';
import { isImport, isInImport, lockImport } from './import-storage';

/** Has no effect on an import that is running or done, so it is safe to retry. */
export function startImport(
  ctx: MemberContext,
  { importId, fetchImages }: Input<typeof importsApi.apply>,
): Promise<CatalogImport> {
  const key = { storeId: ctx.store.id, importId };
  return transact(ctx, async (tx) => {
    const { state, counts } = await lockImport(tx, key);
    if (state === 'needs_input')
      throw new Refusal('wrong_state', 'Answer the question about this file first.');
    if (state === 'ready' || state === 'failed') {
      await tx
        .update(catalogImports)
        .set({
          state: 'running',
          counts: state === 'ready' ? ZERO_COUNTS : counts,
          failureCount: 0,
          userId: ctx.userId,
          startedAt: ctx.clock.now(),
          fetchImages,
        })
        .where(isImport(key));
      await tx.delete(importFiles).where(isInImport(importFiles, key));
      await ctx.jobs.enqueue(tx, applyImport, key);
    }
    return presentImport(tx, key);
  });
}
