import { describeDeal } from '@grocer/core/offers/deal';
import type { Multibuy } from '@grocer/core/offers/offer-index';
import type { Quantity } from '@grocer/core/quantity';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** Names a line's multibuy, and says how many more units would complete its last group. */
export function MultibuyProgress({
  multibuy,
  cartQty,
}: {
  multibuy: Multibuy;
  cartQty: Quantity;
}): ReactElement {
  const { red } = useTheme().tones;
  const dealLabel = describeDeal(multibuy.deal, useFormat().money);
  const ungroupedQty = cartQty % multibuy.deal.qty;

  return (
    <Text size="caption" bold color={red.ink}>
      {ungroupedQty === 0 ? dealLabel : `${dealLabel}: add ${multibuy.deal.qty - ungroupedQty} more`}
    </Text>
  );
}
