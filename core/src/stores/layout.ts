import { z } from 'zod';

export const HOME_SECTIONS = ['categories', 'offers', 'popular', 'fresh', 'bundles', 'newest'] as const;
export type HomeSection = (typeof HOME_SECTIONS)[number];

export const HOME_SECTION_LABELS: Record<HomeSection, string> = {
  categories: 'Shop by category',
  offers: 'Offers',
  popular: 'Best sellers',
  fresh: 'Fresh produce',
  bundles: 'Boxes and bundles',
  newest: 'New in',
};

export const layout = z.object({
  /** In the order shown. A section that is left out is hidden. */
  homeSections: z
    .array(z.enum(HOME_SECTIONS))
    .refine((sections) => new Set(sections).size === sections.length, 'Name each section once.'),
  productView: z.enum(['grid', 'list']),
});
export type Layout = z.output<typeof layout>;

export const DEFAULT_LAYOUT: Layout = { homeSections: [...HOME_SECTIONS], productView: 'grid' };
export const DEFAULT_COLOR = '#1f7a4d';
