import {
  getFocusedRouteNameFromRoute,
  NavigationContainerRefContext,
  type NavigationState,
} from '@react-navigation/native';
import { type ReactElement, use, useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { useConnection } from '../../data/connection';
import { usePorts } from '../../ports/ports';
import { useTask } from '../../ui/use-task';
import { useMarkOrdersSeen, useUnseenOrders } from './queries';

export interface OrderAlert {
  count: number;
  latestNumber: number;
}

const CHIME_INTERVAL_MS = 10_000;

/** Read by `NewOrderBar`, which remounts on every navigation and would otherwise refetch the count. */
export const useOrderAlertStore = create<{ alert: OrderAlert | null }>(() => ({ alert: null }));

export function NewOrderAlert(): ReactElement | null {
  const { online } = useConnection();
  const unseen = useUnseenOrders().data;
  // While offline the count may be stale, and the alert could not be dismissed.
  return online && unseen?.latestNumber ? (
    <ActiveAlert count={unseen.count} latestNumber={unseen.latestNumber} />
  ) : null;
}

/** Chimes for as long as it is mounted. Navigating to or within the orders board marks the orders as seen. */
function ActiveAlert({ count, latestNumber }: OrderAlert): null {
  const navigation = use(NavigationContainerRefContext);
  const { playAlert } = usePorts();
  const markOrdersSeen = useMarkOrdersSeen();
  const [dismissAlert] = useTask(() => markOrdersSeen({ latestNumber }));

  useEffect(() => {
    useOrderAlertStore.setState({ alert: { count, latestNumber } });
    return () => useOrderAlertStore.setState({ alert: null });
  }, [count, latestNumber]);

  useEffect(() => {
    playAlert();
    const timer = setInterval(playAlert, CHIME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [playAlert]);

  const handleNavigation = useEffectEvent(() => {
    if (isShowingOrders(navigation?.getRootState())) dismissAlert();
  });
  useEffect(() => navigation?.addListener('state', () => handleNavigation()), [navigation]);
  return null;
}

function isShowingOrders(state: NavigationState | undefined): boolean {
  const route = state?.routes[state.index];
  return (
    route?.name === 'Order' || (route?.name === 'Tabs' && getFocusedRouteNameFromRoute(route) === 'Orders')
  );
}
