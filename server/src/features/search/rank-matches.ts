import { sumBy } from 'es-toolkit';
import type { DocumentTable } from './document-table';
import type { Expansion } from './expansion';
import type { Match } from './match-documents';
import { sortByScore } from './sort-by-score';
import type { TermId, TermTable } from './term-table';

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
export function rankMatches(documents: DocumentTable, matches: Match[], expansions: Expansion[]): void {
  const categoryScores = scoreCategories(documents, matches, expansions);
  for (const match of matches) {
    const { categoryId, orderCount } = match;
    match.score += (categoryScores[categoryId] ?? 0) + SALES_WEIGHT * Math.log1p(orderCount);
  }
  interleaveInferredTerms(documents.termTable, matches, expansions);
}

/**
 * Estimates which category the query means: one that is named after it, holds its best matches,
 * consists largely of matches, and has the short names of unprocessed goods.
 * Returns a sparse array, indexed by category id.
 */
function scoreCategories(documents: DocumentTable, matches: Match[], expansions: Expansion[]): number[] {
  const tallies: CategoryTally[] = [];
  let maxVotes = Number.MIN_VALUE;
  for (const { categoryId, score } of matches) {
    const tally = (tallies[categoryId] ??= { matchCount: 0, votes: 0 });
    tally.matchCount++;
    tally.votes += Math.exp(score);
    maxVotes = Math.max(maxVotes, tally.votes);
  }

  return tallies.map(({ matchCount, votes }, categoryId) => {
    const { terms, documentCount, nameTermCount } = documents.getCategory(categoryId);
    const isNamedByQuery = expansions.every((expansion) =>
      terms.some((term) => expansion.getPenalty(term) === 0),
    );
    const nameShare = isNamedByQuery ? 1 / terms.length : 0;
    const affinity =
      Math.sqrt(nameShare) + Math.sqrt(votes / maxVotes) + Math.sqrt(matchCount / documentCount);
    return CATEGORY_WEIGHT * affinity - nameTermCount / documentCount;
  });
}

/**
 * A prefix or a typo is ambiguous, so the first results cover several of its readings. The best match of
 * each reading is scored mostly by how likely that reading is, and each further match is penalized.
 */
function interleaveInferredTerms(termTable: TermTable, matches: Match[], expansions: Expansion[]): void {
  const readings = new Map<TermId, { offset: number; matchCount: number }>();
  for (const match of sortByScore(matches.filter(hasInferredTerm))) {
    const term = match.inferredTerm;
    const reading = readings.get(term) ?? {
      offset: READING_WEIGHT * (scoreReading(termTable, term, expansions) - match.score),
      matchCount: 0,
    };
    if (reading.matchCount === 0) readings.set(term, reading);
    reading.matchCount++;
    match.score += reading.offset - REPEAT_PENALTY * Math.log(reading.matchCount);
  }
}

function hasInferredTerm(match: Match): match is Match & { inferredTerm: TermId } {
  return match.inferredTerm !== undefined;
}

function scoreReading(termTable: TermTable, term: TermId, expansions: Expansion[]): number {
  return (
    Math.log(termTable.getDocumentCount(term)) -
    sumBy(expansions, (expansion) => expansion.getPenalty(term) ?? 0)
  );
}
