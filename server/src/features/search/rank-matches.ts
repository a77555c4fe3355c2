import type { IndexedCategory, Term } from './document';
import type { Match } from './match-documents';
import type { Expansion } from './vocabulary';

interface CategoryTally {
  matchCount: number;
  /** Matches vote in proportion to the exponential of their score. */
  votes: number;
}

const CATEGORY_WEIGHT = 2;
const SALES_WEIGHT = 0.5;
const TERM_FREQUENCY_WEIGHT = 1;
const REPEAT_PENALTY = 6;

/** Adds the signals that depend on the whole result set to each score in `matches`. */
export function rankMatches(
  matches: Match[],
  expansions: Expansion[],
  orderCounts: Map<string, number>,
): void {
  const categoryScores = scoreCategories(matches, expansions);
  for (const match of matches) {
    const { category, productId } = match.document;
    match.score +=
      (categoryScores.get(category) ?? 0) + SALES_WEIGHT * Math.log1p(orderCounts.get(productId) ?? 0);
  }
  interleaveInferredTerms(matches);
}

export function compareByScore(a: Match, b: Match): number {
  return b.score - a.score;
}

/**
 * Estimates which category the query means: one that is named after it, holds its best matches,
 * consists largely of matches, and has the short names of unprocessed goods.
 */
function scoreCategories(matches: Match[], expansions: Expansion[]): Map<IndexedCategory, number> {
  const tallies = new Map<IndexedCategory, CategoryTally>();
  let maxVotes = Number.MIN_VALUE;
  for (const { document, score } of matches) {
    const tally = tallies.get(document.category) ?? { matchCount: 0, votes: 0 };
    tally.matchCount++;
    tally.votes += Math.exp(score);
    tallies.set(document.category, tally);
    maxVotes = Math.max(maxVotes, tally.votes);
  }

  const scores = new Map<IndexedCategory, number>();
  for (const [category, { matchCount, votes }] of tallies) {
    const { terms, documentCount, nameTermCount } = category;
    const isNamedByQuery = expansions.every((expansion) => terms.some((term) => expansion.get(term) === 0));
    const nameShare = isNamedByQuery ? 1 / terms.length : 0;
    const affinity =
      Math.sqrt(nameShare) + Math.sqrt(votes / maxVotes) + Math.sqrt(matchCount / documentCount);
    scores.set(category, CATEGORY_WEIGHT * affinity - nameTermCount / documentCount);
  }
  return scores;
}

/** A prefix or a typo is ambiguous, so the first results cover several of its readings. */
function interleaveInferredTerms(matches: Match[]): void {
  const repeatCounts = new Map<Term, number>();
  for (const match of matches.sort(compareByScore)) {
    const term = match.inferredTerm;
    if (!term) continue;
    const repeatCount = repeatCounts.get(term) ?? 0;
    repeatCounts.set(term, repeatCount + 1);
    match.score +=
      TERM_FREQUENCY_WEIGHT * Math.log(term.documents.length) - REPEAT_PENALTY * Math.log1p(repeatCount);
  }
}
