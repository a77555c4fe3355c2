import { z } from 'zod';
import { text } from '../fields';

/** What a customer tells the picker about one line of a cart or an order. */
export const itemPreferences = z.object({ allowSubstitute: z.boolean(), pickerNote: text(200) });
export type ItemPreferences = z.output<typeof itemPreferences>;

export const DEFAULT_ITEM_PREFERENCES: ItemPreferences = { allowSubstitute: true, pickerNote: '' };
