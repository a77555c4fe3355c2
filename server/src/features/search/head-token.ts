import { tokenize } from './tokenize';

/** Starts a qualifier, as in "Tuna in olive oil" or "Milk, organic". */
const QUALIFIER_START = /[,(:]| [-–] | (?:with|in|for|from|on|w\/) /i;
const SIZE_SUFFIX = /\s\d[\d.,/]*\s*\p{L}{0,5}\.?$/u;

export function findHeadToken(name: string): string | undefined {
  const [mainPhrase = ''] = name.split(QUALIFIER_START, 1);
  return tokenize(mainPhrase.trim().replace(SIZE_SUFFIX, '')).at(-1);
}
