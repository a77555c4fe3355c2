import pluralize from 'pluralize';
import { Expansion } from './expansion';
import { PrefixIndex } from './prefix-index';
import { type Correction, SpellChecker } from './spell-checker';
import type { TermId, TermTable } from './term-table';
import { isCode } from './tokenize';

const EDIT_PENALTY = 4;
/** Keeps every exact match above every completion and correction. */
const COMPLETION_PENALTY = 25;
const CORRECTION_PENALTY = 29;
/** A known token is corrected only to a term this many times more frequent: catalogs have typos too. */
const CORRECTION_FREQUENCY_RATIO = 8;
/** A token in this many documents is not a typo. */
const TRUSTED_DOCUMENT_COUNT = 25;

/** Every token in a catalog, searchable by singular form, prefix and edit distance. */
export class Vocabulary {
  readonly #termTable: TermTable;
  /** Words are few and looked up often, so they stay in the CPU cache if codes have a map of their own. */
  readonly #termsByWord = new Map<string, TermId>();
  readonly #termsByCode = new Map<string, TermId>();
  readonly #termsBySingular = new Map<string, TermId[]>();
  readonly #prefixIndex = new PrefixIndex();
  readonly #spellChecker = new SpellChecker();

  constructor(termTable: TermTable) {
    this.#termTable = termTable;
  }

  get size(): number {
    return this.#termsByWord.size + this.#termsByCode.size;
  }

  getOrCreateTerm(token: string): TermId {
    const existing = this.#findTerm(token);
    if (existing !== undefined) return existing;

    const term = this.#termTable.createTerm();
    this.#prefixIndex.addToken(token);
    if (isCode(token)) {
      this.#termsByCode.set(token, term);
    } else {
      this.#termsByWord.set(token, term);
      const singular = pluralize.singular(token);
      this.#termsBySingular.set(singular, this.#getInflections(singular).concat(term));
      this.#spellChecker.addWord({ spelling: token, singular, term });
    }
    return term;
  }

  expandToken(token: string, { forceCorrections }: { forceCorrections: boolean }): Expansion {
    const expansion = new Expansion(this.#termTable);
    const addToken = (knownToken: string, penalty: number): void => {
      const term = this.#findTerm(knownToken);
      if (term !== undefined) expansion.addTerm(term, penalty);
    };

    addToken(token, 0);
    for (const term of this.#getInflections(pluralize.singular(token))) expansion.addTerm(term, 0);
    const exactCount = expansion.occurrenceCount;

    for (const completion of this.#prefixIndex.findCompletions(token))
      addToken(completion, COMPLETION_PENALTY);
    for (const { word, cost } of this.#findCorrections(token, forceCorrections ? 0 : exactCount)) {
      expansion.addTerm(word.term, CORRECTION_PENALTY + cost * EDIT_PENALTY);
      for (const inflection of this.#getInflections(word.singular)) {
        expansion.addTerm(inflection, CORRECTION_PENALTY + (cost + 0.5) * EDIT_PENALTY);
      }
    }
    return expansion;
  }

  #findTerm(token: string): TermId | undefined {
    return this.#termsByWord.get(token) ?? this.#termsByCode.get(token);
  }

  #getInflections(singular: string): TermId[] {
    return this.#termsBySingular.get(singular) ?? [];
  }

  #findCorrections(token: string, exactCount: number): Correction[] {
    if (exactCount >= TRUSTED_DOCUMENT_COUNT) return [];
    return this.#spellChecker
      .findCorrections(token, exactCount > 0 ? 1 : 2)
      .filter(
        ({ word }) => this.#termTable.getDocumentCount(word.term) > exactCount * CORRECTION_FREQUENCY_RATIO,
      );
  }
}
