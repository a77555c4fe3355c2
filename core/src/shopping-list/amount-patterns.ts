import { type Measure, toMeasure } from '../catalog/measure';
import { UNIT_SPELLINGS } from '../catalog/unit-names';

// Regular expression sources. They avoid `\b`, which treats an accented letter as the end of a word.
export const WORD_END = String.raw`(?![\p{L}\p{N}%'’-])`;
export const UNIT = `(?:${UNIT_SPELLINGS})${WORD_END}`;
export const NUMBER = String.raw`(?:(?:\d )?\d/[1-9]|\d{0,4}[.,]\d{1,3}|\d{1,5})`;

/** Reads matches of `NUMBER` and `UNIT`. In "1,500 g" the comma groups digits, and in "1,500 kg" it is decimal. */
export function parseMeasure(numberText: string, unit: string): Measure | undefined {
  const isBaseUnit = toMeasure({ amount: 1, unit })?.amount === 1;
  const ungroupedText = isBaseUnit ? numberText.replace(/[.,](?=\d{3})/, '') : numberText;
  return toMeasure({ amount: parseNumber(ungroupedText), unit });
}

/** Reads "2", "1.5", "1,5", "1/2" or "1 1/2". */
export function parseNumber(text: string): number {
  const [, whole = '0', numerator, denominator] = /^(?:(\d) )?(\d)\/(\d)$/.exec(text) ?? [];
  return numerator ? Number(whole) + Number(numerator) / Number(denominator) : Number(text.replace(',', '.'));
}
