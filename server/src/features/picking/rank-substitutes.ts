import type { Product } from '@grocer/core/catalog/product';
import { getNewAllergens, isSameMeasure } from '@grocer/core/picking/substitutes';
import { intersection, orderBy, union } from 'es-toolkit';
import { findHeadToken } from '../search/head-token';
import { tokenize } from '../search/tokenize';

export type ReplacedProduct = Pick<
  Product,
  'name' | 'price' | 'unit' | 'sellByWeight' | 'categoryId' | 'containedAllergens'
>;

const WEIGHTS = {
  headNoun: 3,
  nameOverlap: 3,
  category: 2,
  measure: 1,
  priceDoubling: -1.5,
  newAllergens: -1.5,
};
/** Excludes a product that is alike in name but several times dearer or cheaper. */
const MIN_SCORE = 1.5;

/** Returns the `candidates` that could replace the product, best first. */
export function rankSubstitutes(replaced: ReplacedProduct, candidates: Product[]): Product[] {
  const matches = candidates
    .filter((product) => isSameKind(replaced, product))
    .map((product) => ({ product, score: scoreSubstitute(replaced, product) }))
    .filter(({ score }) => score >= MIN_SCORE);
  return orderBy(matches, ['score'], ['desc']).map(({ product }) => product);
}

/** A category alone would match sorbet with pizza, and a shared word alone milk chocolate with milk. */
function isSameKind(replaced: ReplacedProduct, candidate: Product): boolean {
  const headToken = findHeadToken(replaced.name) ?? '';
  if (findHeadToken(candidate.name) === headToken) return true;
  return isSameCategory(replaced, candidate) && tokenize(candidate.name).includes(headToken);
}

function isSameCategory(replaced: ReplacedProduct, candidate: Product): boolean {
  return replaced.categoryId !== null && candidate.categoryId === replaced.categoryId;
}

function scoreSubstitute(replaced: ReplacedProduct, candidate: Product): number {
  const newAllergens = getNewAllergens(replaced.containedAllergens, candidate.containedAllergens);
  return (
    WEIGHTS.headNoun * Number(findHeadToken(candidate.name) === findHeadToken(replaced.name)) +
    WEIGHTS.nameOverlap * getJaccardIndex(tokenize(candidate.name), tokenize(replaced.name)) +
    WEIGHTS.category * Number(isSameCategory(replaced, candidate)) +
    WEIGHTS.measure * Number(isSameMeasure(candidate, replaced)) +
    WEIGHTS.priceDoubling * Math.abs(Math.log2(candidate.price / replaced.price)) +
    WEIGHTS.newAllergens * Number(newAllergens.length > 0)
  );
}

function getJaccardIndex(a: string[], b: string[]): number {
  return intersection(a, b).length / Math.max(1, union(a, b).length);
}
