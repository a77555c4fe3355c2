import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { products } from '../../db/tables/catalog';

interface ProductReference {
  productId: string;
}

type Categorized<Item> = Item & { categoryId: string | null };

/** Adds the current `categoryId` to each line and to each of its components. An order's items do not store it. */
export async function attachCategories<
  Line extends ProductReference & { components: readonly ProductReference[] },
>(
  db: Db,
  storeId: string,
  lines: readonly Line[],
): Promise<
  Categorized<Omit<Line, 'components'> & { components: Categorized<Line['components'][number]>[] }>[]
> {
  const productIds = lines.flatMap((line) => [line, ...line.components]).map(({ productId }) => productId);
  const rows = await db
    .select({ id: products.id, categoryId: products.categoryId })
    .from(products)
    .where(and(eq(products.storeId, storeId), inArray(products.id, productIds)));
  const categoryIds = new Map(rows.map(({ id, categoryId }) => [id, categoryId]));

  function attachCategory<Item extends ProductReference>(item: Item): Categorized<Item> {
    return { ...item, categoryId: categoryIds.get(item.productId) ?? null };
  }
  return lines.map((line) => ({ ...attachCategory(line), components: line.components.map(attachCategory) }));
}
