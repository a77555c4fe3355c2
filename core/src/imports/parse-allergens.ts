import { type Allergen, ALLERGENS } from '../catalog/allergens';

const ALLERGEN_PATTERNS: Record<Allergen, RegExp> = {
  celery: /^(?:celery|celeriac)$/,
  crustaceans: /^(?:crustacean|shellfish|prawn|shrimp|crab|lobster)s?$/,
  eggs: /^eggs?$/,
  fish: /^fish$/,
  gluten: /^(?:(?:cereals containing )?gluten|wheat|barley|rye|oats?|spelt)$/,
  lupin: /^lupine?s?$/,
  milk: /^(?:milk|dairy|lactose)$/,
  molluscs: /^(?:mollus[ck]|shellfish|mussel|oyster|squid)s?$/,
  mustard: /^mustard$/,
  nuts: /^(?:(?:tree |brazil |hazel|wal)?nut|almond|cashew|pecan|pistachio|macadamia)s?$/,
  peanuts: /^(?:pea|ground)nuts?$/,
  sesame: /^sesame(?: seeds?)?$/,
  soya: /^soya?(?: ?beans?)?$/,
  sulphites: /^sul(?:ph|f)(?:ites?|ur dioxide)$/,
};

const SEPARATOR = /[,;|/&\n().:]|\b(?:and|may contain|contains?|traces of)\b/;
const NO_ALLERGEN = /^(?:|-|none|no(?: .+)?|.+[ -]free)$/;

/** Reads a list such as `Contains wheat, egg and milk`. Terms that name no allergen are in `unknownTerms`. */
export function parseAllergens(text: string): { allergens: Allergen[]; unknownTerms: string[] } {
  const terms = text
    .toLowerCase()
    .split(SEPARATOR)
    .map((term) => term.trim())
    .filter((term) => !NO_ALLERGEN.test(term));
  return {
    allergens: ALLERGENS.filter((allergen) => terms.some((term) => ALLERGEN_PATTERNS[allergen].test(term))),
    unknownTerms: terms.filter(
      (term) => !ALLERGENS.some((allergen) => ALLERGEN_PATTERNS[allergen].test(term)),
    ),
  };
}
