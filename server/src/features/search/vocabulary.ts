import { sumBy } from 'es-toolkit';
import { sortedIndex } from 'es-toolkit/compat';
import pluralize from 'pluralize';
import type { Term } from './document';
import { type Correction, SpellChecker } from './spell-checker';
import { isCode } from './tokenize';

/** The terms that one query token may mean, each with its score penalty. An exact match has none. */
export type Expansion = Map<Term, number>;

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
  readonly #terms = new Map<string, Term>();
  readonly #termsBySingular = new Map<string, Term[]>();
  readonly #spellChecker = new SpellChecker();
  readonly #tokens: string[] = [];
  #isSorted = true;

  getOrCreateTerm(token: string): Term {
    const existing = this.#terms.get(token);
    if (existing) return existing;

    const term: Term = { documents: [], headCount: 0 };
    this.#terms.set(token, term);
    this.#tokens.push(token);
    this.#isSorted = false;
    if (!isCode(token)) {
      const singular = pluralize.singular(token);
      this.#termsBySingular.set(singular, [...(this.#termsBySingular.get(singular) ?? []), term]);
      this.#spellChecker.add(token, term);
    }
    return term;
  }

  expandToken(token: string, { forceCorrections }: { forceCorrections: boolean }): Expansion {
    const expansion: Expansion = new Map();
    const addTerm = (term: Term | undefined, penalty: number): void => {
      if (term?.documents.length) expansion.set(term, Math.min(penalty, expansion.get(term) ?? penalty));
    };

    addTerm(this.#terms.get(token), 0);
    for (const term of this.#findInflections(token)) addTerm(term, 0);
    const exactCount = sumBy([...expansion.keys()], (term) => term.documents.length);

    for (const completion of this.#findCompletions(token)) {
      addTerm(this.#terms.get(completion), COMPLETION_PENALTY);
    }
    for (const { spelling, term, cost } of this.#findCorrections(token, forceCorrections ? 0 : exactCount)) {
      addTerm(term, CORRECTION_PENALTY + cost * EDIT_PENALTY);
      for (const inflection of this.#findInflections(spelling)) {
        addTerm(inflection, CORRECTION_PENALTY + (cost + 0.5) * EDIT_PENALTY);
      }
    }
    return expansion;
  }

  #findInflections(token: string): Term[] {
    return this.#termsBySingular.get(pluralize.singular(token)) ?? [];
  }

  #findCompletions(prefix: string): string[] {
    if (!this.#isSorted) this.#tokens.sort();
    this.#isSorted = true;
    return this.#tokens.slice(
      sortedIndex(this.#tokens, prefix),
      sortedIndex(this.#tokens, `${prefix}\uffff`),
    );
  }

  #findCorrections(token: string, exactCount: number): Correction[] {
    if (exactCount >= TRUSTED_DOCUMENT_COUNT) return [];
    return this.#spellChecker
      .findCorrections(token, exactCount > 0 ? 1 : 2)
      .filter(({ term }) => term.documents.length > exactCount * CORRECTION_FREQUENCY_RATIO);
  }
}
