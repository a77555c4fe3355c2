import type { ReactElement } from 'react';
import { useSession } from '../data/session';
import { createLazyComponent } from '../ui/lazy-component';
import { useDeferLinks } from './deferred-link';
import { GuestShop } from './GuestShop';
import { LinkedStore } from './LinkedStore';
import { useShopVisit } from './shop-visit';
import { SignedIn } from './SignedIn';

const SignInScreen = createLazyComponent(
  'SignInScreen',
  async () => (await import('../features/auth/SignInScreen')).SignInScreen,
);

/** A deep link opens its screen after sign-in: the web keeps it in the URL, and a phone defers it. */
export function Root(): ReactElement {
  const { session } = useSession();
  const { storeCode } = useShopVisit();
  useDeferLinks(!session && storeCode === null);

  if (session) return <SignedIn />;
  if (storeCode === null) return <SignInScreen />;
  return <LinkedStore storeCode={storeCode}>{(store) => <GuestShop store={store} />}</LinkedStore>;
}
