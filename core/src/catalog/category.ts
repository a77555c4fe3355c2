import { z } from 'zod';
import { id, requiredText } from '../fields';

export const MAX_CATEGORIES = 2000;

export const CATEGORY_ICONS = [
  'basket',
  'fruit',
  'vegetables',
  'dairy',
  'eggs',
  'bakery',
  'meat',
  'fish',
  'pantry',
  'tins',
  'frozen',
  'snacks',
  'sweets',
  'drinks',
  'coffee',
  'wine',
  'household',
  'health',
  'baby',
  'pets',
  'flowers',
  'gifts',
] as const;
export type CategoryIcon = (typeof CATEGORY_ICONS)[number];

export const categoryIcon = z.enum(CATEGORY_ICONS);

export const categoryFields = z.object({
  name: requiredText(80, 'Give the category a name.'),
  icon: categoryIcon.optional(),
});

export const category = z.object({ id, name: z.string(), icon: categoryIcon, sort: z.int() });
export type Category = z.output<typeof category>;
