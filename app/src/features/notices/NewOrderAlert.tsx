import { plural } from '@grocer/core/words';
import {
  getFocusedRouteNameFromRoute,
  NavigationContainerRefContext,
  type NavigationState,
} from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactElement, use, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnection } from '../../data/connection';
import { useGo } from '../../navigation/use-go';
import { usePorts } from '../../ports/ports';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { useTheme } from '../../ui/theme';
import { useTask } from '../../ui/use-task';
import { useMarkOrdersSeen, useUnseenOrders } from './queries';

const CHIME_INTERVAL_MS = 10_000;

export function NewOrderAlert(): ReactElement | null {
  const { online } = useConnection();
  const unseen = useUnseenOrders().data;
  // While offline the count may be stale, and the alert could not be dismissed.
  return online && unseen?.latestNumber ? (
    <AlertBar count={unseen.count} latestNumber={unseen.latestNumber} />
  ) : null;
}

/** Chimes for as long as it is mounted. Navigating to or within the orders board marks the orders as seen. */
function AlertBar({ count, latestNumber }: { count: number; latestNumber: number }): ReactElement {
  const go = useGo();
  const navigation = use(NavigationContainerRefContext);
  const { playAlert } = usePorts();
  const { tint } = useTheme().tones.blue;
  const { bottom } = useSafeAreaInsets();
  const markOrdersSeen = useMarkOrdersSeen();
  const [dismissAlert] = useTask(() => markOrdersSeen({ latestNumber }));

  useEffect(() => {
    playAlert();
    const timer = setInterval(playAlert, CHIME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [playAlert]);

  const handleNavigation = useEffectEvent(() => {
    if (isShowingOrders(navigation?.getRootState())) dismissAlert();
  });
  useEffect(() => navigation?.addListener('state', () => handleNavigation()), [navigation]);

  function showOrders(): void {
    dismissAlert();
    go.toTab('Orders', { screen: 'new' });
  }

  return (
    // The negative margin covers the safe-area padding of the tab bar or footer above it.
    <View style={{ marginTop: -bottom, paddingBottom: bottom, backgroundColor: tint }}>
      <Banner
        tone="blue"
        icon={BellRing}
        title={`${plural(count, 'order has', 'orders have')} come in`}
        action={
          <Row>
            <Button label="Silence" kind="secondary" icon={BellOff} iconOnly onPress={dismissAlert} />
            <Button label="Show" onPress={showOrders} />
          </Row>
        }
      />
    </View>
  );
}

function isShowingOrders(state: NavigationState | undefined): boolean {
  const route = state?.routes[state.index];
  return (
    route?.name === 'Order' || (route?.name === 'Tabs' && getFocusedRouteNameFromRoute(route) === 'Orders')
  );
}
