// Apostrophes before the sign count too, so that escaping is reversible for text such as `'=1`.
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
