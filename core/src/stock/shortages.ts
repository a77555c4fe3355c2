import { addQuantities, formatQuantity, type Quantity, toThousandths } from '../quantity';
import { type DemandLine, partsOf, stockDemand } from './demand';

interface StockedLine extends DemandLine {
  unit: string;
  sellByWeight: boolean;
}

export interface Shortage<Line> {
  line: Line;
  /** The most of this line that can be had, after the lines before it. */
  left: Quantity;
}

/** The lines that the stock cannot cover, given that bundles and single products share it. */
export function findShortages<Line extends StockedLine>(
  lines: readonly Line[],
  stock: ReadonlyMap<string, Quantity>,
): Shortage<Line>[] {
  const remaining = new Map(stock);
  const shortages: Shortage<Line>[] = [];
  for (const line of lines) {
    const left = mostOf(line, remaining);
    if (left < line.qty) shortages.push({ line, left });
    for (const [productId, taken] of stockDemand([{ ...line, qty: Math.min(left, line.qty) }])) {
      remaining.set(productId, addQuantities(remaining.get(productId) ?? 0, -taken));
    }
  }
  return shortages;
}

export function describeShortage({
  line,
  left,
}: Shortage<Pick<StockedLine, 'unit' | 'sellByWeight'>>): string {
  return `Only ${formatQuantity(left, line)} left`;
}

function mostOf(line: StockedLine, stock: ReadonlyMap<string, Quantity>): Quantity {
  const limits = partsOf(line).map(
    (part) => toThousandths(stock.get(part.productId) ?? 0) / toThousandths(part.qty),
  );
  const most = Math.max(0, Math.min(...limits));
  return line.sellByWeight ? most : Math.floor(most);
}
