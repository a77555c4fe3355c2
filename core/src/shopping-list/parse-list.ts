import { UNIT } from './amount-patterns';
import { type ListEntry, parseEntry } from './parse-entry';

const LINE_BREAK = /[\n\r\v\f\u2028\u2029]/;
const SEPARATOR_CHARACTERS = ';\t|•、，';
/** A comma is decimal only between digits that a unit follows, and not after a multiplier such as "x2". */
const SEPARATOR = new RegExp(
  String.raw`[${SEPARATOR_CHARACTERS}]|(?<=[x×]\d+),|(?<!\d),|,(?!\d+\s?(?:${UNIT}|[;\t|"]|$))`,
  'iu',
);
/** Bullets, emoji, check boxes and ordinals such as "1." or "2)". */
const LIST_MARKER = /^(?:\[[ x]?\]|\d{1,3}[.)](?!\d)|[^\p{L}\p{N}.])+/iu;
const HEADING = /^\s*(?:#|```)|:\s*$/;
const MARKDOWN_BOLD = /\*\*|__/g;
const TITLE_OR_COLUMN_NAME =
  /^(?:(?:my )?(?:shopping|grocery) list.*|items?|products?|name|qty|quantity|amount|total)$/;

/** Each join parses the entry's whole text again, so an unlimited run of amounts would take quadratic time. */
const MAX_CELLS_PER_ENTRY = 10;

/** Splits a pasted list into entries. Titles, headings and empty lines are dropped. */
export function parseList(text: string): ListEntry[] {
  return text
    .replaceAll(MARKDOWN_BOLD, '')
    .split(LINE_BREAK)
    .filter((line) => !HEADING.test(line))
    .flatMap((line) => parseLine(removeLabel(line)))
    .filter(({ query }) => query !== '' && !TITLE_OR_COLUMN_NAME.test(query));
}

/** Splits "milk and eggs". It is a separate step, because "salt and vinegar crisps" is one product. */
export function splitConjunction(entry: ListEntry): ListEntry[] {
  return entry.text.split(/ (?:and|&|\+) /i).map(parseEntry);
}

/** Removes the label of "Dairy: milk, eggs", but not the product of "Milk: 2". */
function removeLabel(line: string): string {
  const content = line.slice(line.indexOf(':') + 1);
  const [firstCell] = splitCells(content);
  return firstCell && parseEntry(firstCell).query !== '' ? content : line;
}

/** A cell that holds only an amount is joined to its neighbour, as in a spreadsheet's "Milk,2" or "2,Milk". */
function parseLine(line: string): ListEntry[] {
  const entries: ListEntry[] = [];
  let cellCount = 0;
  for (const entry of splitCells(line).map(parseEntry)) {
    const previous = entries.at(-1);
    const isSameItem =
      previous && cellCount < MAX_CELLS_PER_ENTRY && (previous.query === '' || entry.query === '');
    cellCount = isSameItem ? cellCount + 1 : 1;
    if (isSameItem) entries.splice(-1, 1, parseEntry(`${previous.text} ${entry.text}`));
    else entries.push(entry);
  }
  return entries;
}

function splitCells(line: string): string[] {
  return line
    .split(SEPARATOR)
    .map((cell) => cell.replace(LIST_MARKER, '').replaceAll(/["“”]/g, '').trim())
    .filter((cell) => cell !== '');
}
