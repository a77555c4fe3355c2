import { isHoldTooSmall } from '@grocer/core/amendments/amendment-rules';
import { type AdditionQuote, amendmentsApi } from '@grocer/core/amendments/api';
import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useQuery } from '../../data/use-query';
import { AmountRow } from '../../ui/AmountRow';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CartLines } from '../cart/CartLines';
import { CartProblems } from '../cart/CartProblems';
import { SummaryScreen } from '../cart/SummaryScreen';
import { usePricedCart } from '../cart/use-priced-cart';
import { getRequestedItems } from '../cart/use-submit-cart';
import { QuickEntry } from '../shopping-list/QuickEntry';
import { AddItemsButton } from './AddItemsButton';
import { IncreaseHoldButton } from './IncreaseHoldButton';

export function AdditionForm({ order }: { order: Order }): ReactElement {
  const format = useFormat();
  const { id: orderId, branchId, zoneId } = order;
  const cartQuery = usePricedCart({ branchArgs: { branchId }, zoneId, terms: null });
  const cart = cartQuery.data;
  const isOrderable = cart && cart.lines.length > 0 && cart.problems.length === 0;
  const addition = isOrderable ? { orderId, items: getRequestedItems(cart) } : null;
  const { data: quote, error } = useQuery(amendmentsApi.quoteAddition, addition, {
    refetchOn: ['orders', 'catalog', 'pricing'],
  });

  return (
    <SummaryScreen
      title={`Add to #${order.number}`}
      subtitle={format.slot(order)}
      summary={<AdditionTotals order={order} quote={quote ?? order} />}
      mainAction={
        <>
          {cart && <CartProblems problems={cart.problems} />}
          {error && <Banner tone="red" title={error.message} />}
          {addition && quote && isHoldTooSmall(order, quote.maxTotal) ? (
            <IncreaseHoldButton addition={addition} amount={quote.maxTotal} />
          ) : (
            <AddItemsButton order={order} cart={cart} quote={quote} />
          )}
        </>
      }
    >
      <Stack>
        <QuickEntry branchId={branchId} />
        <Loaded query={cartQuery}>{(loadedCart) => <CartLines cart={loadedCart} />}</Loaded>
      </Stack>
    </SummaryScreen>
  );
}

function AdditionTotals({ order, quote }: { order: Order; quote: AdditionQuote }): ReactElement {
  return (
    <Card gap="sm">
      <AmountRow label="Order so far" amount={order.total} />
      <AmountRow label="Extra items" amount={quote.total - order.total} />
      <AmountRow label="New total" amount={quote.total} total />
      <Text size="small" muted>
        {order.paymentKind === 'card'
          ? 'A new hold on your card replaces the first, which is released.'
          : `Paid the same way as the order: ${order.paymentLabel}.`}
      </Text>
    </Card>
  );
}
