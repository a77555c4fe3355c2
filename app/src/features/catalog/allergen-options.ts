import { ALLERGENS } from '@grocer/core/catalog/allergens';

export const ALLERGEN_OPTIONS = ALLERGENS.map((allergen) => ({
  value: allergen,
  label: allergen.charAt(0).toUpperCase() + allergen.slice(1),
}));
