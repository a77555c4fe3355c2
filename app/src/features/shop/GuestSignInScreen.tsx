import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useStore } from '../../data/current-store';
import type { StartScreen } from '../../navigation/initial-state';
import { useShopVisit } from '../../navigation/shop-visit';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { SignInSteps } from '../auth/SignInSteps';
import { StoreLogo } from '../stores/StoreLogo';

/** Signing in here also joins the store, and then opens `nextScreen`. */
export function GuestSignInScreen({ nextScreen = 'shop' }: { nextScreen?: StartScreen }): ReactElement {
  const go = useGo();
  const { store } = useStore();
  const { setNextScreen, endVisit } = useShopVisit();
  useFocusEffect(useCallback(() => setNextScreen(nextScreen), [setNextScreen, nextScreen]));

  return (
    <Screen title={store.name} leading={<StoreLogo store={store} size={44} />}>
      <SignInSteps intro="Sign in to place your order and follow it. Your cart is kept. New here? The same steps make your account." />
      <Stack gap="none">
        <Button label="Contact, terms and privacy" kind="plain" onPress={() => go.to('AboutShop')} />
        {nextScreen === 'shop' && <Button label="Leave this shop" kind="plain" onPress={endVisit} />}
      </Stack>
    </Screen>
  );
}
