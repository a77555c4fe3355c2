import type { Measure } from '../catalog/measure';
import { NUMBER, parseMeasure, parseNumber, UNIT, WORD_END } from './amount-patterns';

export interface ListEntry {
  /** As written, without its bullet. */
  text: string;
  /** The words to search for. */
  query: string;
  /** A number of packs, as in "x2" or "2 boxes". */
  packCount?: number;
  /** A bare number. "12 eggs" counts items and "2 milk" counts packs, so the product decides. */
  count?: number;
  measure?: Measure;
}

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const CONTAINER = `(?:(?:bag|bottle|can|carton|jar|pack|packet|pc|piece|pot|punnet|tin|tub)s?|(?:box|bunch)(?:es)?|(?:loaf|loaves)(?= ))${WORD_END}`;
const COUNT = String.raw`(?!0+(?![.,]))(?!\d{4})${NUMBER}`;

const MEASURE = new RegExp(`(?:^| )(${NUMBER})[ -]?(${UNIT})`, 'u');
const PACK_COUNTS = [
  `(?:^| )(${COUNT}) x(?= \\D|$)`,
  `(?:^| )x (${COUNT})(?= |$)`,
  `(?:^| )(${COUNT}) ?${CONTAINER}`,
].map((source) => new RegExp(source, 'u'));
const BARE_COUNTS = [new RegExp(`^(${COUNT})(?= |$)`), new RegExp(` (${COUNT})$`)];

export function parseEntry(text: string): ListEntry {
  const normalizedText = normalizeEntry(text);
  const [measureText = '', numberText, unit] = MEASURE.exec(normalizedText) ?? [];
  const measure = numberText && unit ? parseMeasure(numberText, unit) : undefined;
  const [packCount, withoutPackCount] = extractNumber(
    normalizedText.replace(measureText, '').trim(),
    PACK_COUNTS,
  );
  const [count, words] = packCount
    ? [undefined, withoutPackCount]
    : extractNumber(withoutPackCount, BARE_COUNTS);
  return { text, query: words.replace(/^of /, ''), packCount, count, measure };
}

/** Lower-cases `text`, writes its leading number in digits, and separates its words with single spaces. */
function normalizeEntry(text: string): string {
  return text
    .replaceAll(/[¼½¾]/g, (fraction) => ` ${fraction.normalize('NFKC').replace('⁄', '/')}`)
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(/×|\*(?= ?\d)|(?<=\d ?)\*/g, ' x ')
    .replaceAll(/(\d) ?x(?=[\d ]|$)/g, '$1 x ')
    .replaceAll(/[()[\]:=]| [-–—] |[.!?](?= |$)/g, ' ')
    .replaceAll(/(^|\s)x(?=\d)/g, ' x ')
    .replaceAll(/\s+/g, ' ')
    .trim()
    .replace(/^(?:and|some) /, '')
    .replace(/^half an? /, '1/2 ')
    .replace(/^a couple of /, '2 ')
    .replace(/^an? |^(?=dozen )/, '1 ')
    .replace(/^[a-z]+(?= )/, (word) =>
      NUMBER_WORDS.includes(word) ? String(NUMBER_WORDS.indexOf(word) + 1) : word,
    );
}

/** Returns the number captured by the first of `patterns` that matches, and `text` without that match. */
function extractNumber(text: string, patterns: RegExp[]): [value: number | undefined, remainder: string] {
  for (const pattern of patterns) {
    const numberText = pattern.exec(text)?.[1];
    if (numberText) return [parseNumber(numberText), text.replace(pattern, '').trim()];
  }
  return [undefined, text];
}
