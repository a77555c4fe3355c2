import type { ReactElement } from 'react';
import { useAccount, useStore } from '../../data/current-store';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useDestination } from '../address-book/use-destination';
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

  if (!destination || !purchases.data) {
    return (
      <Screen title="Checkout" width="page">
        <Loaded query={{ ...purchases, data: undefined }} />
      </Screen>
    );
  }
  return <CheckoutForm defaults={getCheckoutDefaults(account.name, destination, purchases.data[0])} />;
}
