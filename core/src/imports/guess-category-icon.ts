import type { CategoryIcon } from '../catalog/category';

// The first match wins, so "Frozen fish" is frozen and "Canned fruit" is tins.
const ICON_KEYWORDS: [CategoryIcon, RegExp][] = [
  ['frozen', /\b(?:frozen|ice cream)/],
  ['tins', /\b(?:tins?|tinned|cans?|canned|jars?)\b/],
  ['baby', /\bbaby/],
  ['pets', /\b(?:pet|dog|cat)s?\b/],
  ['coffee', /\b(?:coffee|teas?)\b/],
  ['wine', /\b(?:wine|beer|spirit|alcohol)/],
  ['drinks', /\b(?:drink|beverage|juice|water)/],
  ['snacks', /\b(?:snack|crisps|chips)/],
  ['sweets', /\b(?:sweets|candy|chocolate|confection|dessert|biscuit|cookie)/],
  ['fruit', /\bfruit/],
  ['vegetables', /\b(?:veg|vegetables?|salads?|produce)\b/],
  ['dairy', /\b(?:dairy|milk|cheese|yogh?urt)/],
  ['eggs', /\beggs?\b/],
  ['bakery', /\b(?:bakery|bread|cake|pastr)/],
  ['meat', /\b(?:meat|poultry|butcher)/],
  ['fish', /\b(?:fish|seafood)/],
  ['pantry', /\b(?:pantry|pasta|rice|spice|sauce|cereal|baking)/],
  ['household', /\b(?:household|clean|laundry)/],
  ['health', /\b(?:health|beauty|toiletr|vitamin)/],
  ['flowers', /\bflower/],
  ['gifts', /\bgift/],
];

export function guessCategoryIcon(categoryName: string): CategoryIcon {
  return ICON_KEYWORDS.find(([, pattern]) => pattern.test(categoryName.toLowerCase()))?.[0] ?? 'basket';
}
