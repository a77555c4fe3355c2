import measureDistance from 'damerau-levenshtein';
import type { Term } from './document';
import { isCode } from './tokenize';

export interface Correction {
  spelling: string;
  term: Term;
  /** The edit distance, adjusted for how common that kind of typo is. */
  cost: number;
}

interface Entry {
  spelling: string;
  term: Term;
  letterMask: number;
}

const MIN_LENGTH = 3;
const MAX_LENGTH = 30;
const MAX_COST_PER_LETTER = 0.5;
/** Swapped and doubled letters are common typos. */
const SAME_LETTERS_DISCOUNT = 0.3;
/** A wrong first letter is a rare typo. */
const FIRST_LETTER_COST = 0.4;

export class SpellChecker {
  readonly #entriesByLength: Entry[][] = [];

  add(spelling: string, term: Term): void {
    if (!isCorrectable(spelling)) return;
    const entries = (this.#entriesByLength[spelling.length] ??= []);
    entries.push({ spelling, term, letterMask: getLetterMask(spelling) });
  }

  findCorrections(token: string, maxEdits: number): Correction[] {
    if (!isCorrectable(token)) return [];
    const tokenMask = getLetterMask(token);
    return this.#findCandidates(token, maxEdits).flatMap(({ spelling, term, letterMask }) => {
      const editCount = measureDistance(token, spelling).steps;
      const cost =
        editCount -
        (letterMask === tokenMask ? SAME_LETTERS_DISCOUNT : 0) +
        (spelling[0] === token[0] ? 0 : FIRST_LETTER_COST);
      const isClose = editCount > 0 && editCount <= maxEdits && cost <= token.length * MAX_COST_PER_LETTER;
      return isClose ? [{ spelling, term, cost }] : [];
    });
  }

  /** A cheap lower bound: each surplus character, and each letter absent from the other word, takes an edit. */
  #findCandidates(token: string, maxEdits: number): Entry[] {
    const tokenMask = getLetterMask(token);
    const candidates: Entry[] = [];
    for (let lengthDelta = -maxEdits; lengthDelta <= maxEdits; lengthDelta++) {
      const maxRemovedLetters = maxEdits - Math.max(0, lengthDelta);
      const maxAddedLetters = maxEdits - Math.max(0, -lengthDelta);
      for (const entry of this.#entriesByLength[token.length + lengthDelta] ?? []) {
        if (
          countBits(tokenMask & ~entry.letterMask) <= maxRemovedLetters &&
          countBits(entry.letterMask & ~tokenMask) <= maxAddedLetters
        ) {
          candidates.push(entry);
        }
      }
    }
    return candidates;
  }
}

function isCorrectable(token: string): boolean {
  return token.length >= MIN_LENGTH && token.length <= MAX_LENGTH && !isCode(token);
}

function getLetterMask(token: string): number {
  let mask = 0;
  for (const letter of token) mask |= 1 << (letter.charCodeAt(0) % 30);
  return mask;
}

function countBits(mask: number): number {
  let bitCount = 0;
  for (let remaining = mask; remaining !== 0; remaining &= remaining - 1) bitCount++;
  return bitCount;
}
