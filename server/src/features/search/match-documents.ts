import { minBy } from 'es-toolkit';
import type { CategoryId, DocumentTable } from './document-table';
import type { Expansion } from './expansion';
import type { DocumentId, TermId } from './term-table';

/** It copies the fields that ranking needs while its document's record is in the CPU cache. */
export interface Match {
  document: DocumentId;
  categoryId: CategoryId;
  orderCount: number;
  skuHash: number;
  score: number;
  /** The completion or correction that the match depends on, if it is not exact. */
  inferredTerm: TermId | undefined;
}

interface TermMatch {
  term: TermId;
  penalty: number;
  isExact: boolean;
}

const HEAD_SCORE = 3;
const OUTSIDE_NAME_PENALTY = 2;
const EXTRA_TERM_PENALTY = 0.5;
const EXTRA_NOUN_PENALTY = 1.5;

/** The documents that match every one of `expansions`, scored on their own text. */
export function matchDocuments(documents: DocumentTable, expansions: Expansion[]): Match[] {
  const rarest = minBy(expansions, (expansion) => expansion.occurrenceCount);
  const matches: Match[] = [];
  const matchedTerms: TermId[] = [];
  for (const document of documents.findDocuments(rarest?.terms ?? [])) {
    const match = matchDocument(documents, document, expansions, matchedTerms);
    if (match) matches.push(match);
  }
  return matches;
}

/** Overwrites `matchedTerms`, a buffer that saves allocating one for each document. */
function matchDocument(
  documents: DocumentTable,
  document: DocumentId,
  expansions: Expansion[],
  matchedTerms: TermId[],
): Match | undefined {
  let penalty = 0;
  let inferredTerm: TermId | undefined;
  let matchedCount = 0;
  for (const expansion of expansions) {
    const best = findBestTerm(documents, document, expansion);
    if (!best) return undefined;
    matchedTerms[matchedCount++] = best.term;
    penalty += best.penalty;
    if (!best.isExact) inferredTerm = best.term;
  }
  return {
    document,
    categoryId: documents.getCategoryId(document),
    orderCount: documents.getOrderCount(document),
    skuHash: documents.getSkuHash(document),
    score: scoreName(documents, document, matchedTerms) - penalty,
    inferredTerm,
  };
}

function findBestTerm(
  documents: DocumentTable,
  document: DocumentId,
  expansion: Expansion,
): TermMatch | undefined {
  const termCount = documents.getTermCount(document);
  let best: TermMatch | undefined;
  for (let position = 0; position < termCount; position++) {
    const term = documents.getTerm(document, position);
    const termPenalty = expansion.getPenalty(term);
    if (termPenalty === undefined) continue;
    const penalty = termPenalty + (position < documents.getNameLength(document) ? 0 : OUTSIDE_NAME_PENALTY);
    if (!best || penalty < best.penalty) best = { term, penalty, isExact: termPenalty === 0 };
    if (penalty === 0) break;
  }
  return best;
}

/** An extra term costs more if it often heads names: "chocolate" changes a product more than "organic" does. */
function scoreName(documents: DocumentTable, document: DocumentId, matchedTerms: TermId[]): number {
  const { termTable } = documents;
  const head = documents.getHead(document);
  const nameLength = documents.getNameLength(document);
  let score = head !== undefined && matchedTerms.includes(head) ? HEAD_SCORE : 0;
  for (let position = 0; position < nameLength; position++) {
    const term = documents.getTerm(document, position);
    if (matchedTerms.includes(term)) continue;
    score -=
      EXTRA_TERM_PENALTY +
      (EXTRA_NOUN_PENALTY * termTable.getHeadCount(term)) / termTable.getDocumentCount(term);
  }
  return score;
}
