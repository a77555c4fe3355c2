import { doubleMetaphone } from 'double-metaphone';
import { countEdits } from './edit-distance';
import type { TermId } from './term-table';
import { isCode } from './tokenize';

interface Word {
  spelling: string;
  singular: string;
  term: TermId;
}

export interface Correction {
  word: Word;
  /** The edit distance, adjusted for how common that kind of typo is. */
  cost: number;
}

/** The words of one length. The masks have an array of their own, which is much faster to scan. */
interface Bucket {
  words: Word[];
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

  addWord(word: Word): void {
    if (!isCorrectable(word.spelling)) return;
    const bucket = (this.#bucketsByLength[word.spelling.length] ??= { words: [], letterMasks: [] });
    bucket.words.push(word);
    bucket.letterMasks.push(getLetterMask(word.spelling));
  }

  findCorrections(token: string, maxEdits: 1 | 2): Correction[] {
    if (!isCorrectable(token)) return [];
    const tokenMask = getLetterMask(token);
    const [tokenSound] = doubleMetaphone(token);
    const corrections: Correction[] = [];
    for (const word of this.#findCandidates(token, maxEdits)) {
      const { spelling } = word;
      const editCount = countEdits(token, spelling, maxEdits);
      if (editCount === undefined || editCount === 0) continue;
      const soundsAlike = tokenSound !== '' && doubleMetaphone(spelling).includes(tokenSound);
      const cost =
        editCount * (soundsAlike ? SAME_SOUND_FACTOR : 1) -
        (getLetterMask(spelling) === tokenMask ? SAME_LETTERS_DISCOUNT : 0) +
        (spelling[0] === token[0] ? 0 : FIRST_LETTER_COST);
      corrections.push({ word, cost });
    }
    const bestCost = Math.min(...corrections.map(({ cost }) => cost));
    const maxCost = Math.min(token.length * MAX_COST_PER_LETTER, bestCost + MAX_COST_SPREAD);
    return corrections.filter(({ cost }) => cost <= maxCost);
  }

  /** A cheap lower bound: each surplus character, and each letter absent from the other word, takes an edit. */
  #findCandidates(token: string, maxEdits: 1 | 2): Word[] {
    const tokenMask = getLetterMask(token);
    const candidates: Word[] = [];
    for (let lengthDelta = -maxEdits; lengthDelta <= maxEdits; lengthDelta++) {
      const maxRemovedLetters = maxEdits - Math.max(0, lengthDelta);
      const maxAddedLetters = maxEdits - Math.max(0, -lengthDelta);
      const bucket = this.#bucketsByLength[token.length + lengthDelta];
      bucket?.letterMasks.forEach((letterMask, index) => {
        const excessLetters =
          clearLowestBits(tokenMask & ~letterMask, maxRemovedLetters) |
          clearLowestBits(letterMask & ~tokenMask, maxAddedLetters);
        const word = excessLetters === 0 && bucket.words[index];
        if (word) candidates.push(word);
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

/** Has no loop, because it runs for every word. `bitCount` is 0, 1 or 2. */
function clearLowestBits(mask: number, bitCount: number): number {
  const remainingBits = bitCount >= 1 ? mask & (mask - 1) : mask;
  return bitCount === 2 ? remainingBits & (remainingBits - 1) : remainingBits;
}
