import type { PricedCart } from '@grocer/core/cart/price-cart';
import { plural } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { AddToOrderBanner } from './AddToOrderBanner';
import { useCart } from './cart-store';
import { CartLines } from './CartLines';
import { CartProblems } from './CartProblems';
import { CartTotals } from './CartTotals';
import { useCurrentDeliveryArea } from './DeliveryAreaProvider';
import { DeliveryProgress } from './DeliveryProgress';
import { EmptyCart } from './EmptyCart';
import { EmptyCartButton } from './EmptyCartButton';
import { RefusalNotices } from './RuleNotices';
import { SummaryScreen } from './SummaryScreen';
import { useDeferredCart } from './use-deferred-cart';
import { usePricedCart } from './use-priced-cart';

export function CartScreen(): ReactElement {
  const isSignedIn = useStore().userId !== null;
  const area = useCurrentDeliveryArea();
  const query = usePricedCart(area);
  const itemCount = useDeferredCart().items.length;
  const cart = query.data;

  if (!cart || itemCount === 0) {
    return (
      <Screen title="Cart" width="page">
        <Loaded query={query}>{() => <EmptyCart />}</Loaded>
      </Screen>
    );
  }
  return (
    <SummaryScreen
      title="Cart"
      subtitle={plural(itemCount, 'item')}
      actions={<EmptyCartButton />}
      summary={<CartTotals cart={cart} area={area} />}
      mainAction={
        <>
          <RefusalNotices messages={cart.refusalMessages} />
          <CheckoutButton cart={cart} />
        </>
      }
    >
      <Stack>
        <CartProblems problems={cart.problems} />
        {isSignedIn && <AddToOrderBanner />}
        <DeliveryProgress cart={cart} />
        <CartLines cart={cart} hasProductLinks />
      </Stack>
    </SummaryScreen>
  );
}

/** Stays enabled below the minimum or under a refusal, because both can depend on the address given at checkout. */
function CheckoutButton({ cart }: { cart: PricedCart }): ReactElement {
  const go = useGo();
  const format = useFormat();
  const applyChanges = useCart((state) => state.applyChanges);

  function openCheckout(): void {
    applyChanges(cart.problems.map((problem) => problem.change));
    go.to('Checkout');
  }
  return (
    <Button
      label={
        cart.problems.length > 0 ? "Check out what's available" : `Check out · ${format.money(cart.total)}`
      }
      writes
      disabled={cart.lines.length === 0}
      onPress={openCheckout}
    />
  );
}
