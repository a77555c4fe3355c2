import pluralize from 'pluralize';
import { tokenize } from './tokenize';

const MAX_VARIANTS = 10;

/** `groups` in the form that `listQueryVariants` compares. */
export function normalizeSynonyms(groups: string[][]): string[][] {
  return groups.map((group) => group.map((phrase) => joinSingulars(tokenize(phrase))).filter(Boolean));
}

/** `tokens`, followed by each rewrite that replaces one phrase with a synonym. */
export function listQueryVariants(tokens: string[], groups: string[][]): string[][] {
  const query = ` ${joinSingulars(tokens)} `;
  const variants = [tokens];
  for (const group of groups) {
    const matchedPhrase = group.find((phrase) => query.includes(` ${phrase} `));
    if (!matchedPhrase) continue;
    for (const synonym of group.filter((phrase) => phrase !== matchedPhrase)) {
      variants.push(tokenize(query.replace(` ${matchedPhrase} `, ` ${synonym} `)));
    }
  }
  return variants.slice(0, MAX_VARIANTS);
}

function joinSingulars(tokens: string[]): string {
  return tokens.map((token) => pluralize.singular(token)).join(' ');
}
