import type { PublicStore } from '@grocer/core/shop/public-store';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useAccount } from '../data/current-store';
import { useJoinStore } from '../features/stores/queries';
import { StoreLogo } from '../features/stores/StoreLogo';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BrandColorContext } from '../ui/theme';
import { useTask } from '../ui/use-task';
import type { StartScreen } from './initial-state';
import { useShopVisit } from './shop-visit';

interface EnterShopProps {
  store: PublicStore;
  onEnter: (storeId: string, startScreen: StartScreen) => Promise<void>;
}

/**
 * Takes a signed-in user into the store of a shop link. Joining shows the store who they are, so it asks
 * first, unless they are a member already or have just signed in on the shop's own screen.
 */
export function EnterShop({ store, onEnter }: EnterShopProps): ReactElement {
  const { account } = useAccount();
  const { linkedScreen, nextScreen, endVisit } = useShopVisit();
  const joinStore = useJoinStore();
  const isMember = account.memberships.some(({ storeId }) => storeId === store.id);
  const needsConsent = !isMember && nextScreen === undefined;

  const [enterShop, isEntering] = useTask(async () => {
    // A member joins too, which changes nothing, because `isMember` may come from an outdated cache.
    await joinStore({ code: store.code });
    await Promise.all([onEnter(store.id, nextScreen ?? linkedScreen ?? 'shop'), endVisit()]);
  });
  const enterWithoutAsking = useEffectEvent(enterShop);
  useEffect(() => {
    if (!needsConsent) enterWithoutAsking();
  }, [needsConsent]);

  return (
    <BrandColorContext value={store.primaryColor}>
      <Screen
        title="Welcome"
        footer={
          <>
            <Button label="Start shopping" writes busy={isEntering} onPress={enterShop} />
            <Button label="Not now" kind="plain" onPress={endVisit} />
          </>
        }
      >
        <Stack fill gap="lg" align="center" justify="center">
          <StoreLogo store={store} size={96} />
          <Text size="display" align="center">
            {store.name}
          </Text>
          <Text muted align="center">
            You'll shop here as {account.email}.
          </Text>
        </Stack>
      </Screen>
    </BrandColorContext>
  );
}
