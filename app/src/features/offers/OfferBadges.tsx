import type { Money } from '@grocer/core/money';
import { describeDeal } from '@grocer/core/offers/deal';
import type { ProductOffers } from '@grocer/core/offers/offer-index';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Badge } from '../../ui/Badge';
import { Row, type StackProps } from '../../ui/Stack';

interface OfferBadgesProps extends Pick<StackProps, 'style'> {
  offers: ProductOffers;
  regularPrice: Money;
}

export function OfferBadges({ offers, regularPrice, style }: OfferBadgesProps): ReactElement | null {
  const { money } = useFormat();
  const { sale, multibuy, currentPrice } = offers;
  if (!sale && !multibuy) return null;

  const saleLabel =
    sale?.deal.kind === 'percent_off'
      ? describeDeal(sale.deal, money)
      : `Save ${money(regularPrice - currentPrice)}`;
  return (
    <Row gap="xs" wrap style={style}>
      {sale && <Badge tone="red" solid label={saleLabel} />}
      {multibuy && <Badge tone="red" solid label={describeDeal(multibuy.deal, money)} />}
    </Row>
  );
}
