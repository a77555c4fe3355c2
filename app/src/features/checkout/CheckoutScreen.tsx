import { type ReactElement, useState } from 'react';
import { useAccount, useStore } from '../../data/current-store';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useDestination } from '../address-book/use-destination';
import { useOrder } from '../orders/queries';
import { usePurchases } from '../purchases/queries';
import { GuestSignInScreen } from '../shop/GuestSignInScreen';
import { getCheckoutDefaults } from './checkout-values';
import { CheckoutForm } from './CheckoutForm';

export function CheckoutScreen(): ReactElement {
  const isGuest = useStore().userId === null;
  return isGuest ? <GuestSignInScreen nextScreen="checkout" /> : <MemberCheckout />;
}

function MemberCheckout(): ReactElement {
  const { account } = useAccount();
  const destination = useDestination();
  const purchases = usePurchases();
  const lastOrderId = purchases.data?.[0]?.id;
  const lastOrder = useOrder(lastOrderId);
  const isLoading = !purchases.data || (lastOrderId && !lastOrder.data && !lastOrder.error);
  // Placing an order changes `lastOrderId`, which must not unmount the form.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!isLoading && !hasLoaded) setHasLoaded(true);

  if (!destination || !hasLoaded) {
    return (
      <Screen title="Checkout" width="page">
        <Loaded query={{ ...purchases, data: undefined }} />
      </Screen>
    );
  }
  return <CheckoutForm defaults={getCheckoutDefaults(account.name, destination, lastOrder.data)} />;
}
