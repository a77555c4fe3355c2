import { sumBy } from 'es-toolkit';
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
const READING_WEIGHT = 0.7;
const REPEAT_PENALTY = 4;

/** Adds the signals that depend on the whole result set to each score in `matches`. */
export function rankMatches(matches: Match[], expansions: Expansion[]): void {
  const categoryScores = scoreCategories(matches, expansions);
  for (const match of matches) {
    const { category, orderCount } = match.document;
    match.score += (categoryScores.get(category) ?? 0) + SALES_WEIGHT * Math.log1p(orderCount);
  }
  interleaveInferredTerms(matches, expansions);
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

/**
 * A prefix or a typo is ambiguous, so the first results cover several of its readings. The best match of
 * each reading is scored mostly by how likely that reading is, and each further match is penalized.
 */
function interleaveInferredTerms(matches: Match[], expansions: Expansion[]): void {
  const readings = new Map<Term, { offset: number; matchCount: number }>();
  for (const match of matches.filter(hasInferredTerm).toSorted(compareByScore)) {
    const term = match.inferredTerm;
    const reading = readings.get(term) ?? {
      offset: READING_WEIGHT * (scoreReading(term, expansions) - match.score),
      matchCount: 0,
    };
    readings.set(term, reading);
    reading.matchCount++;
    match.score += reading.offset - REPEAT_PENALTY * Math.log(reading.matchCount);
  }
}

function hasInferredTerm(match: Match): match is Match & { inferredTerm: Term } {
  return match.inferredTerm !== undefined;
}

function scoreReading(term: Term, expansions: Expansion[]): number {
  return Math.log(term.documents.length) - sumBy(expansions, (expansion) => expansion.get(term) ?? 0);
}
