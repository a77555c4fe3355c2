import { parseShopLink, type ShopLink } from '@grocer/core/shop/shop-link';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';
import { usePorts } from '../ports/ports';
import { requiredContext } from '../required-context';
import type { StartScreen } from './initial-state';

/** A visit starts when a shop link is opened, and ends when the visitor enters the store as a member. */
interface ShopVisit {
  /** Null when there is no visit. */
  storeCode: string | null;
  /** The product that the link named, if any. */
  linkedScreen: StartScreen | undefined;
  /** Set once a guest opens the shop's own sign-in screen. */
  nextScreen: StartScreen | undefined;
  setNextScreen: (screen: StartScreen) => void;
  endVisit: () => Promise<void>;
}

const STORAGE_KEY = 'visited-store-code';

const [ShopVisitContext, useShopVisit] = requiredContext<ShopVisit>('shop visit');
export { useShopVisit };

/** It sits above `SessionProvider`, which remounts its children at sign-in. */
export function ShopVisitProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { storage } = usePorts();
  const [storeCode, setStoreCode] = useState<string | null>();
  const [linkedScreen, setLinkedScreen] = useState<StartScreen>();
  const [nextScreen, setNextScreen] = useState<StartScreen>();

  useEffect(() => {
    function startVisit({ storeCode: code, productId }: ShopLink): void {
      setStoreCode(code);
      setLinkedScreen(productId ? { productId } : undefined);
      setNextScreen(undefined);
      // If the write fails, the visit lasts only until the app restarts.
      storage.setItem(STORAGE_KEY, code).catch(() => undefined);
    }

    async function restoreVisit(): Promise<void> {
      const link = parseShopLink((await Linking.getInitialURL()) ?? '');
      if (link) startVisit(link);
      else setStoreCode(await storage.getItem(STORAGE_KEY));
    }

    restoreVisit().catch(() => setStoreCode(null));
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const link = parseShopLink(url);
      if (link) startVisit(link);
    });
    return () => subscription.remove();
  }, [storage]);

  const endVisit = useCallback(async () => {
    setStoreCode(null);
    await storage.removeItem(STORAGE_KEY);
  }, [storage]);

  const visit = useMemo(
    () =>
      storeCode === undefined ? undefined : { storeCode, linkedScreen, nextScreen, setNextScreen, endVisit },
    [storeCode, linkedScreen, nextScreen, endVisit],
  );
  return visit ? <ShopVisitContext value={visit}>{children}</ShopVisitContext> : null;
}
