import type { ReactElement } from 'react';
import { useAccount, useStore } from '../../data/current-store';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useSavedAddresses } from '../address-book/queries';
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
  const addresses = useSavedAddresses();
  const purchases = usePurchases();

  if (!addresses.data || !purchases.data) {
    return (
      <Screen title="Checkout" width="page">
        <Loaded<unknown> query={addresses.data ? purchases : addresses} />
      </Screen>
    );
  }
  return <CheckoutForm defaults={getCheckoutDefaults(account.name, addresses.data[0], purchases.data[0])} />;
}
