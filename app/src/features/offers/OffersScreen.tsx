import type { ProductSelection } from '@grocer/core/catalog/product-selection';
import { describeDeal } from '@grocer/core/offers/deal';
import { plural } from '@grocer/core/words';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { OfferSheet } from './OfferSheet';
import { PeriodCard } from './PeriodCard';
import { PromotionListScreen } from './PromotionListScreen';
import { useOffers } from './queries';

export function OffersScreen(): ReactElement {
  const format = useFormat();
  return (
    <PromotionListScreen
      title="Offers"
      addLabel="Add an offer"
      emptyState={{
        icon: BadgePercent,
        title: 'No offers yet',
        detail: 'Lower a price for a while, or sell 3 for 2. Shoppers see a badge on each product.',
      }}
      query={useOffers()}
      renderCard={(offer, onPress) => (
        <PeriodCard
          title={offer.name}
          dealLabel={describeDeal(offer.deal, format.money)}
          detail={describeSelection(offer.selection)}
          period={offer}
          onPress={onPress}
        />
      )}
      renderSheet={(offer, onClose) => <OfferSheet offer={offer} onClose={onClose} />}
    />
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
