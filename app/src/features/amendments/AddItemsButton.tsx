import { type AdditionQuote, amendmentsApi } from '@grocer/core/amendments/api';
import type { PricedCart } from '@grocer/core/cart/price-cart';
import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { showDone } from '../../data/toast';
import { useApi } from '../../data/use-api';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { getRequestedItems, useSubmitCart } from '../cart/use-submit-cart';
import { useOpenPurchase } from '../purchases/use-open-purchase';

interface AddItemsButtonProps {
  order: Order;
  cart: PricedCart | undefined;
  /** Undefined while there is nothing that can be added. */
  quote: AdditionQuote | undefined;
}

export function AddItemsButton({ order, cart, quote }: AddItemsButtonProps): ReactElement {
  const call = useApi();
  const go = useGo();
  const format = useFormat();
  const openPurchase = useOpenPurchase();
  const isOwnOrder = order.customerId === useStore().userId;
  const showOrder = (): void => (isOwnOrder ? openPurchase(order.id) : go.back());
  const submitCart = useSubmitCart(showOrder);

  async function addItems(): Promise<void> {
    if (!cart || !quote) return;
    const args = { orderId: order.id, items: getRequestedItems(cart), expectedTotal: quote.total };
    await submitCart(cart, async (options) => {
      await call(amendmentsApi.addItems, args, options);
      showOrder();
      showDone(`Added to order #${order.number}`);
    });
  }

  const label = quote ? `Add to order · ${format.money(quote.total - order.total)}` : 'Add to order';
  return <Button label={label} writes disabled={!quote} onPress={addItems} />;
}
