import type { ReactElement } from 'react';
import { useSession } from '../data/session';
import { SignInScreen } from '../features/auth/SignInScreen';
import { SignedIn } from './SignedIn';

/** Sign-in leaves the address alone, so a link opens its screen afterwards. */
export function Root(): ReactElement {
  return useSession().session ? <SignedIn /> : <SignInScreen />;
}
