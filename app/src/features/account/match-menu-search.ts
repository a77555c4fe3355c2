/** Other terms for a word that the menu uses, American ones among them. */
const SYNONYMS = {
  branch: 'location collection pickup',
  colour: 'color',
  discount: 'coupon promo voucher',
  holiday: 'vacation',
  offer: 'deal promotion special',
  rider: 'driver courier',
  slot: 'opening hours window',
  staff: 'employee',
  stock: 'inventory',
  tax: 'sales vat gst',
  till: 'register pos',
};

/** Whether every word of `searchText`, in the singular, occurs in `entryText` or in a synonym of its words. */
export function matchMenuSearch(entryText: string, searchText: string): boolean {
  const text = entryText.toLowerCase();
  const synonyms = Object.entries(SYNONYMS).flatMap(([word, terms]) => (text.includes(word) ? terms : []));
  const searchableText = [text, ...synonyms].join(' ');
  return searchText
    .toLowerCase()
    .split(/\s+/)
    .every((word) => searchableText.includes(word.replace(/\Bs$/, '')));
}
