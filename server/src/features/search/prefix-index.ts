import { sortedIndex } from 'es-toolkit/compat';

interface Segment {
  tokens: string[];
  isSorted: boolean;
}

/** Sorting one segment blocks the event loop for a few milliseconds, however many codes start alike. */
const MAX_SEGMENT_SIZE = 16_384;

/** Finds tokens by prefix, with a binary search in each sorted segment of their first character. */
export class PrefixIndex {
  readonly #segmentsByInitial = new Map<string, Segment[]>();

  addToken(token: string): void {
    const segment = this.#getOpenSegment(token.charAt(0));
    segment.tokens.push(token);
    segment.isSorted = false;
    if (segment.tokens.length === MAX_SEGMENT_SIZE) sortSegment(segment);
  }

  /** The tokens that start with `prefix`, in sorted order. */
  findCompletions(prefix: string): string[] {
    const completions: string[] = [];
    for (const segment of this.#segmentsByInitial.get(prefix.charAt(0)) ?? []) {
      if (!segment.isSorted) sortSegment(segment);
      const { tokens } = segment;
      const startIndex = sortedIndex(tokens, prefix);
      if (!tokens[startIndex]?.startsWith(prefix)) continue;
      completions.push(...tokens.slice(startIndex, sortedIndex(tokens, `${prefix}\uffff`)));
    }
    return completions.sort();
  }

  #getOpenSegment(initial: string): Segment {
    const segments = this.#segmentsByInitial.get(initial) ?? [];
    const lastSegment = segments.at(-1);
    if (lastSegment && lastSegment.tokens.length < MAX_SEGMENT_SIZE) return lastSegment;

    const segment: Segment = { tokens: [], isSorted: true };
    this.#segmentsByInitial.set(initial, [...segments, segment]);
    return segment;
  }
}

function sortSegment(segment: Segment): void {
  segment.tokens.sort();
  segment.isSorted = true;
}
