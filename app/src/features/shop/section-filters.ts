import type { ProductFilters } from './queries';

/** The home sections that are a filter over the product list. */
export const SECTION_FILTERS = {
  offers: { offer: 'any' },
  fresh: { kind: 'produce' },
  bundles: { kind: 'bundle' },
  newest: { sort: 'newest' },
} satisfies Record<string, ProductFilters>;
export type FilteredSection = keyof typeof SECTION_FILTERS;
