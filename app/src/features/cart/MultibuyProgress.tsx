import type { PricedCart } from '@grocer/core/cart/price-cart';
import { sum } from '@grocer/core/decimal';
import { describeDeal } from '@grocer/core/offers/deal';
import type { Multibuy } from '@grocer/core/offers/offer-index';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** Names a line's multibuy, and says how many more units would complete its last group. */
export function MultibuyProgress({ multibuy, cart }: { multibuy: Multibuy; cart: PricedCart }): ReactElement {
  const { red } = useTheme().tones;
  const dealLabel = describeDeal(multibuy.deal, useFormat().money);
  const cartQty = sum(cart.lines.filter((line) => line.multibuy === multibuy).map((line) => line.qty));
  const ungroupedQty = cartQty % multibuy.deal.qty;

  return (
    <Text size="caption" bold color={red.ink}>
      {ungroupedQty === 0 ? dealLabel : `${dealLabel}: add ${multibuy.deal.qty - ungroupedQty} more`}
    </Text>
  );
}
