import { type Offer, offerFields } from '@grocer/core/offers/offer';
import { getPeriodStatus } from '@grocer/core/offers/period';
import { and, eq, inArray } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { truncateText } from '../../catalog-file/problem';
import type { ProductRow } from '../../db/tables/catalog';
import { offers } from '../../db/tables/offers';
import type { Tx } from '../../db/transact';
import { renewPricingRevision } from '../stores/pricing-revision';
import type { RowContext } from './resolve-values';

// An imported sale price is an offer with the id of its product, by which a later import replaces or deletes it.

/** Null deletes the product's offer, and undefined leaves it unchanged. */
export type SaleOfferChange = Offer | null | undefined;

const MAX_NAME_LENGTH = offerFields.shape.name.maxLength ?? Infinity;

export function resolveSaleOffer(
  { values: { sale }, catalog, pending, warnings }: RowContext,
  product: Pick<ProductRow, 'id' | 'name' | 'price'>,
): SaleOfferChange {
  if (sale === undefined) return undefined;
  const currentOffer = catalog.saleOffers.get(product.id);
  const startDate = sale?.startDate ?? currentOffer?.startDate ?? catalog.today;
  const endDate = sale?.endDate ?? null;
  const hasEnded = endDate !== null && (endDate < catalog.today || endDate < startDate);
  if (sale === null || sale.price >= product.price || hasEnded) return currentOffer ? null : undefined;

  const terms = { deal: { kind: 'sale_price', price: sale.price }, startDate, endDate } as const;
  if (currentOffer && isEqual(currentOffer, { ...currentOffer, ...terms })) return undefined;

  const needsCapacity = !currentOffer || getPeriodStatus(currentOffer, catalog.today) === 'ended';
  if (needsCapacity && pending.offerCount >= catalog.remainingOfferCount) {
    warnings.push({
      reason: 'Sale price left out',
      message: 'The store has no room for more offers, so the regular price is used.',
    });
    return undefined;
  }
  if (needsCapacity) pending.offerCount++;
  warnings.push({ reason: 'On sale', message: 'The sale price becomes an offer, under More, Offers.' });
  return {
    ...terms,
    id: product.id,
    name: truncateText(`Sale: ${product.name}`, MAX_NAME_LENGTH),
    selection: { productIds: [product.id], categoryIds: [] },
  };
}

export async function writeSaleOffers(
  tx: Tx,
  storeId: string,
  plans: { product: { id: string }; saleOffer: SaleOfferChange }[],
): Promise<void> {
  const changedIds = plans.flatMap(({ product, saleOffer }) => (saleOffer === undefined ? [] : product.id));
  if (changedIds.length === 0) return;
  await renewPricingRevision(tx, storeId);
  await tx.delete(offers).where(and(eq(offers.storeId, storeId), inArray(offers.id, changedIds)));
  const rows = plans.flatMap(({ saleOffer }) => (saleOffer ? { ...saleOffer, storeId } : []));
  if (rows.length > 0) await tx.insert(offers).values(rows);
}
