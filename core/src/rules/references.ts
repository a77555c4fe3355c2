import type { RuleFields } from './rule';

type ReferenceType = 'branch' | 'zone' | 'payment method' | 'product' | 'category';

/** Returns the distinct ids that `rules` name, by what they refer to. */
export function listReferences(rules: readonly RuleFields[]): Record<ReferenceType, string[]> {
  const clauses = rules.flatMap(({ conditions, effect }) => [...conditions, effect]);
  const selections = clauses.flatMap((clause) => ('selection' in clause ? clause.selection : []));
  const listIds = (...kinds: string[]): string[] => [
    ...new Set(
      clauses.flatMap((clause) => ('ids' in clause && kinds.includes(clause.kind) ? clause.ids : [])),
    ),
  ];
  return {
    branch: listIds('branch'),
    zone: listIds('zone'),
    'payment method': listIds('payment_method', 'hide_payment_method'),
    product: [...new Set(selections.flatMap(({ productIds }) => productIds))],
    category: [...new Set(selections.flatMap(({ categoryIds }) => categoryIds))],
  };
}
