import { tokenize } from './tokenize';

/** One distinct token of a catalog. */
export interface Term {
  documents: SearchDocument[];
  /** The number of documents that have this term as their `head`. */
  headCount: number;
}

export interface IndexedCategory {
  terms: Term[];
  documentCount: number;
  /** The sum of the name lengths of its documents, in terms. */
  nameTermCount: number;
}

export interface SearchDocument {
  productId: string;
  sku: string;
  nameTerms: Term[];
  /** The noun that the name describes: "chocolate" in "Milk chocolate", "milk" in "Chocolate milk". */
  head: Term | undefined;
  /** From the brand, the SKU and the barcodes. */
  attributeTerms: Term[];
  category: IndexedCategory;
  /** The number of recent orders that contain the product. */
  orderCount: number;
}

/** Starts a qualifier, as in "Tuna in olive oil" or "Milk, organic". */
const QUALIFIER_START = /[,(:]| [-–] | (?:with|in|for|from|on|w\/) /i;
const SIZE_SUFFIX = /\s\d[\d.,/]*\s*\p{L}{0,5}\.?$/u;

export function findHeadToken(name: string): string | undefined {
  const [mainPhrase = ''] = name.split(QUALIFIER_START, 1);
  return tokenize(mainPhrase.trim().replace(SIZE_SUFFIX, '')).at(-1);
}
