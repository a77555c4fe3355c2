import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useStore } from '../../data/current-store';
import { MonitorContext, NO_STORE_VIEW } from './MonitorProvider';

/** Tags events with the store and role, and starts a view for each route. Route parameters are not sent. */
export function StoreMonitoring(): null {
  const monitor = use(MonitorContext);
  const navigation = use(NavigationContainerRefContext);
  const { store, role } = useStore();

  useEffect(() => {
    if (!monitor || !navigation) return undefined;
    let currentRouteName: string | undefined;
    const trackRoute = (): void => {
      const routeName = navigation.getCurrentRoute()?.name;
      if (routeName && routeName !== currentRouteName) monitor.startView(routeName);
      currentRouteName = routeName;
    };

    monitor.setTags({ storeId: store.id, role });
    trackRoute();
    const unsubscribe = navigation.addListener('state', trackRoute);
    return () => {
      unsubscribe();
      monitor.startView(NO_STORE_VIEW);
      monitor.clearTags();
    };
  }, [monitor, navigation, store.id, role]);

  return null;
}
