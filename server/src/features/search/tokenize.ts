import { deburr } from 'es-toolkit';

// Scripts without word separators are indexed one character at a time.
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const TOKEN = new RegExp(String.raw`${UNSPACED}|(?:(?!${UNSPACED})[\p{L}\p{M}\p{N}])+`, 'gu');

const NON_ASCII = /\P{ASCII}/u;
/** Apostrophes, and the optional vowel marks of Hebrew and Arabic. */
const IGNORED_CHARACTERS = /[\u0591-\u05c7\u064b-\u065f'’]/g;
/** Scanners report one barcode with varying numbers of leading zeros. */
const BARCODE_PADDING = /\b(?=\d{8})0+(?=\d)/g;

/** Splits `text` into lower-case tokens without accents. */
export function tokenize(text: string): string[] {
  const unaccented = NON_ASCII.test(text) ? deburr(text.replaceAll('™', ' ').normalize('NFKC')) : text;
  const normalized = unaccented.toLowerCase();
  return normalized.replace(IGNORED_CHARACTERS, '').replace(BARCODE_PADDING, '').match(TOKEN) ?? [];
}

/** A token with a digit is a code or a size. It has no plural, and a near match is a wrong match. */
export function isCode(token: string): boolean {
  return /\d/.test(token);
}
