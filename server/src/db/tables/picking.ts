import type { ScaleLabelLayout } from '@grocer/core/picking/scale-label';
import { jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { stores } from './stores';

/** A store without a row has `DEFAULT_SCALE_LABEL_LAYOUT`. */
export const scaleLabelLayouts = pgTable('scale_label_layouts', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  layout: jsonb().$type<ScaleLabelLayout>().notNull(),
});
