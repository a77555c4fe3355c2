import { DEFAULT_SCALE_LABEL_LAYOUT, type ScaleLabelLayout } from '@grocer/core/picking/scale-label';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { scaleLabelLayouts } from '../../db/tables/picking';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';

export async function getScaleLabelLayout({ db, store }: MemberContext): Promise<ScaleLabelLayout> {
  const [row] = await db.select().from(scaleLabelLayouts).where(eq(scaleLabelLayouts.storeId, store.id));
  return row?.layout ?? DEFAULT_SCALE_LABEL_LAYOUT;
}

export function setScaleLabelLayout(ctx: MemberContext, layout: ScaleLabelLayout): Promise<ScaleLabelLayout> {
  return transact(ctx, async (tx) => {
    await tx
      .insert(scaleLabelLayouts)
      .values({ storeId: ctx.store.id, layout })
      .onConflictDoUpdate({ target: scaleLabelLayouts.storeId, set: { layout } });
    announceChange(tx, ctx.store.id, 'store');
    return layout;
  });
}
