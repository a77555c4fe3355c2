import { minBy, sumBy } from 'es-toolkit';
import type { SearchDocument, Term } from './document';
import type { Expansion } from './vocabulary';

export interface Match {
  document: SearchDocument;
  score: number;
  /** The completion or correction that the match depends on, if it is not exact. */
  inferredTerm: Term | undefined;
}

interface TermMatch {
  term: Term;
  penalty: number;
}

const HEAD_SCORE = 3;
const OUTSIDE_NAME_PENALTY = 2;
const EXTRA_TERM_PENALTY = 0.5;
const EXTRA_NOUN_PENALTY = 1.5;

/** The documents that match every one of `expansions`, scored on their own text. */
export function matchDocuments(expansions: Expansion[]): Match[] {
  const termLists = expansions.map((expansion) => [...expansion.keys()]);
  const rarestTerms = minBy(termLists, (terms) => sumBy(terms, (term) => term.documents.length)) ?? [];
  const candidates = new Set<SearchDocument>();
  for (const term of rarestTerms) for (const document of term.documents) candidates.add(document);
  return [...candidates]
    .map((document) => matchDocument(document, expansions))
    .filter((match) => match !== undefined);
}

function matchDocument(document: SearchDocument, expansions: Expansion[]): Match | undefined {
  const matchedTerms: Term[] = [];
  let penalty = 0;
  let inferredTerm: Term | undefined;
  for (const expansion of expansions) {
    const best = findBestTerm(document, expansion);
    if (!best) return undefined;
    matchedTerms.push(best.term);
    penalty += best.penalty;
    if (expansion.get(best.term) !== 0) inferredTerm = best.term;
  }
  return { document, score: scoreName(document, matchedTerms) - penalty, inferredTerm };
}

function findBestTerm(document: SearchDocument, expansion: Expansion): TermMatch | undefined {
  let best: TermMatch | undefined;
  for (const terms of [document.nameTerms, document.attributeTerms, document.category.terms]) {
    const fieldPenalty = terms === document.nameTerms ? 0 : OUTSIDE_NAME_PENALTY;
    for (const term of terms) {
      const penalty = (expansion.get(term) ?? Infinity) + fieldPenalty;
      if (penalty === 0) return { term, penalty };
      if (penalty < (best?.penalty ?? Infinity)) best = { term, penalty };
    }
  }
  return best;
}

/** An extra term costs more if it often heads names: "chocolate" changes a product more than "organic" does. */
function scoreName({ head, nameTerms }: SearchDocument, matchedTerms: Term[]): number {
  let score = head && matchedTerms.includes(head) ? HEAD_SCORE : 0;
  for (const term of nameTerms) {
    if (matchedTerms.includes(term)) continue;
    score -= EXTRA_TERM_PENALTY + (EXTRA_NOUN_PENALTY * term.headCount) / term.documents.length;
  }
  return score;
}
