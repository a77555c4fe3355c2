import { isSelected } from '../catalog/product-selection';
import { addQuantities, formatQuantity, multiplyQuantities } from '../quantity';
import { sumByProduct } from '../stock/demand';
import { joinNames } from '../words';
import type { RuleLine, RuleProduct } from './match-condition';
import type { Condition, Effect } from './rule';

type QuantityLimit = Extract<Effect, { kind: 'limit_quantity' }>;

/** Returns a sentence for the customer about each product, or the group of products, that is over the limit. */
export function describeExcesses(
  { maxQty, scope }: QuantityLimit,
  conditions: Condition[],
  lines: readonly RuleLine[],
): string[] {
  const products = listLimitedProducts(conditions, lines);
  const quantities = sumByProduct(products);
  if (scope === 'each') {
    return products
      .filter(({ productId }) => (quantities.get(productId) ?? 0) > maxQty)
      .map((product) => `You can order at most ${formatQuantity(maxQty, product)} of ${product.name}.`);
  }
  if (addQuantities(...quantities.values()) <= maxQty) return [];
  const names = [...new Set(products.map(({ name }) => name))];
  return [`You can order at most ${maxQty} in total of ${joinNames(names, 'and')}.`];
}

/** A bundle that is not itself limited counts as its contents, so it cannot be used to pass a limit. */
function listLimitedProducts(conditions: Condition[], lines: readonly RuleLine[]): RuleProduct[] {
  const selections = conditions.flatMap((condition) =>
    condition.kind === 'products' ? condition.selection : [],
  );
  const isLimited = (product: RuleProduct): boolean =>
    selections.length === 0 || selections.some((selection) => isSelected(selection, product));

  return lines.flatMap((line) =>
    isLimited(line)
      ? [line]
      : line.components
          .filter(isLimited)
          .map((component) => ({ ...component, qty: multiplyQuantities(line.qty, component.qty) })),
  );
}
