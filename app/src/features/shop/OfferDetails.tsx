import { describeDeal, isMultibuy } from '@grocer/core/offers/deal';
import type { Offer } from '@grocer/core/offers/offer';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

/** An offer's terms on a product's page, with a link to the other products in it. */
export function OfferDetails({ offer }: { offer: Offer }): ReactElement {
  const go = useGo();
  const format = useFormat();
  const { name, deal, selection, endDate } = offer;
  const hasOtherProducts = selection.productIds.length > 1 || selection.categoryIds.length > 0;
  const terms = [
    isMultibuy(deal) && hasOtherProducts && 'Mix and match.',
    deal.kind === 'multibuy_free' && hasOtherProducts && 'The cheapest is free.',
    endDate && `Last day: ${format.day(endDate)}.`,
  ];

  return (
    <Banner
      tone="red"
      icon={BadgePercent}
      title={`${describeDeal(deal, format.money)} · ${name}`}
      detail={terms.filter(Boolean).join(' ')}
      action={
        hasOtherProducts && (
          <Button label="See all" kind="secondary" onPress={() => go.to('Browse', { offer: offer.id })} />
        )
      }
    />
  );
}
