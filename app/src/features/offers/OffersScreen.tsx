import type { ProductSelection } from '@grocer/core/catalog/product-selection';
import { describeDeal } from '@grocer/core/offers/deal';
import type { Offer } from '@grocer/core/offers/offer';
import { plural } from '@grocer/core/words';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { useIsTablet } from '../../ui/theme';
import { OfferSheet } from './OfferSheet';
import { PeriodCard } from './PeriodCard';
import { useOffers } from './queries';

export function OffersScreen(): ReactElement {
  const format = useFormat();
  const isTablet = useIsTablet();
  const query = useOffers();
  const [openSheet, setOpenSheet] = useState<{ offer?: Offer }>();
  const addButton = <Button label="Add an offer" icon={Plus} writes onPress={() => setOpenSheet({})} />;
  const mainAction = Boolean(query.data?.length) && addButton;

  return (
    <Screen
      title="Offers"
      width="page"
      scroll={false}
      actions={isTablet && mainAction}
      footer={!isTablet && mainAction}
    >
      <PagedList
        query={query}
        columns={isTablet ? 2 : 1}
        empty={
          <EmptyState
            icon={BadgePercent}
            title="No offers yet"
            detail="Lower a price for a while, or sell 3 for 2. Shoppers see a badge on each product."
            action={addButton}
          />
        }
        renderItem={(offer) => (
          <PeriodCard
            title={offer.name}
            dealLabel={describeDeal(offer.deal, format.money)}
            detail={describeSelection(offer.selection)}
            period={offer}
            onPress={() => setOpenSheet({ offer })}
          />
        )}
      />
      {openSheet && <OfferSheet offer={openSheet.offer} onClose={() => setOpenSheet(undefined)} />}
    </Screen>
  );
}

function describeSelection({ productIds, categoryIds }: ProductSelection): string {
  return [
    categoryIds.length > 0 && plural(categoryIds.length, 'category', 'categories'),
    productIds.length > 0 && plural(productIds.length, 'product'),
  ]
    .filter(Boolean)
    .join(' and ');
}
