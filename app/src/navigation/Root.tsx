import type { ReactElement } from 'react';
import { useSession } from '../data/session';
import { createLazyComponent } from '../ui/lazy-component';
import { GuestShop } from './GuestShop';
import { LinkedStore } from './LinkedStore';
import { useShopVisit } from './shop-visit';
import { SignedIn } from './SignedIn';

const SignInScreen = createLazyComponent(
  'SignInScreen',
  async () => (await import('../features/auth/SignInScreen')).SignInScreen,
);

/** Sign-in leaves the URL unchanged, so a deep link opens its screen afterwards. */
export function Root(): ReactElement {
  const { session } = useSession();
  const { storeCode } = useShopVisit();

  if (session) return <SignedIn />;
  if (storeCode === null) return <SignInScreen />;
  return <LinkedStore storeCode={storeCode}>{(store) => <GuestShop store={store} />}</LinkedStore>;
}
