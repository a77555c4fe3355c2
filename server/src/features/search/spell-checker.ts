import measureDistance from 'damerau-levenshtein';
import { doubleMetaphone } from 'double-metaphone';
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
}

/** The spellings of one length. The masks have an array of their own, which is much faster to scan. */
interface Bucket {
  entries: Entry[];
  letterMasks: number[];
}

const MIN_LENGTH = 3;
const MAX_LENGTH = 30;
const MAX_COST_PER_LETTER = 0.5;
/** A correction that costs this much more than the best one is noise. */
const MAX_COST_SPREAD = 1.1;
/** Swapped and doubled letters are common typos. */
const SAME_LETTERS_DISCOUNT = 0.3;
/** So is spelling by sound. */
const SAME_SOUND_FACTOR = 0.65;
/** A wrong first letter is a rare typo. */
const FIRST_LETTER_COST = 0.4;

export class SpellChecker {
  readonly #bucketsByLength: Bucket[] = [];

  add(spelling: string, term: Term): void {
    if (!isCorrectable(spelling)) return;
    const bucket = (this.#bucketsByLength[spelling.length] ??= { entries: [], letterMasks: [] });
    bucket.entries.push({ spelling, term });
    bucket.letterMasks.push(getLetterMask(spelling));
  }

  findCorrections(token: string, maxEdits: number): Correction[] {
    if (!isCorrectable(token)) return [];
    const tokenMask = getLetterMask(token);
    const [tokenSound] = doubleMetaphone(token);
    const corrections = this.#findCandidates(token, maxEdits).flatMap(({ spelling, term }) => {
      const editCount = measureDistance(token, spelling).steps;
      if (editCount === 0 || editCount > maxEdits) return [];
      const soundsAlike = tokenSound !== '' && doubleMetaphone(spelling).includes(tokenSound);
      const cost =
        editCount * (soundsAlike ? SAME_SOUND_FACTOR : 1) -
        (getLetterMask(spelling) === tokenMask ? SAME_LETTERS_DISCOUNT : 0) +
        (spelling[0] === token[0] ? 0 : FIRST_LETTER_COST);
      return [{ spelling, term, cost }];
    });
    const bestCost = Math.min(...corrections.map(({ cost }) => cost));
    const maxCost = Math.min(token.length * MAX_COST_PER_LETTER, bestCost + MAX_COST_SPREAD);
    return corrections.filter(({ cost }) => cost <= maxCost);
  }

  /** A cheap lower bound: each surplus character, and each letter absent from the other word, takes an edit. */
  #findCandidates(token: string, maxEdits: number): Entry[] {
    const tokenMask = getLetterMask(token);
    const candidates: Entry[] = [];
    for (let lengthDelta = -maxEdits; lengthDelta <= maxEdits; lengthDelta++) {
      const maxRemovedLetters = maxEdits - Math.max(0, lengthDelta);
      const maxAddedLetters = maxEdits - Math.max(0, -lengthDelta);
      const bucket = this.#bucketsByLength[token.length + lengthDelta];
      bucket?.letterMasks.forEach((letterMask, index) => {
        const isClose =
          hasAtMostBits(tokenMask & ~letterMask, maxRemovedLetters) &&
          hasAtMostBits(letterMask & ~tokenMask, maxAddedLetters);
        const entry = isClose && bucket.entries[index];
        if (entry) candidates.push(entry);
      });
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

function hasAtMostBits(mask: number, maxBitCount: number): boolean {
  let remainingBits = mask;
  for (let bitCount = 0; bitCount < maxBitCount; bitCount++) remainingBits &= remainingBits - 1;
  return remainingBits === 0;
}
