import type { OrderFilters } from '@grocer/core/orders/api';
import { BOARD_STATUSES, type BoardStatus } from '@grocer/core/orders/board';
import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useMemberStore } from '../../data/current-store';
import { Stack } from '../../ui/Stack';
import { space } from '../../ui/tokens';
import { useOrderCounts } from './queries';
import { StatusTabBar } from './StatusTabBar';

const Tab = createMaterialTopTabNavigator();

interface StatusTabsProps {
  filters: OrderFilters;
  children: (status: BoardStatus) => ReactElement;
}

export function StatusTabs({ filters, children }: StatusTabsProps): ReactElement {
  const counts = useOrderCounts(filters).data ?? {};
  // Orders that were ready before the store began to skip the step keep the tab until they leave.
  const isReadyHidden = useMemberStore().workflowSkipReady && !counts.ready;
  const statuses = BOARD_STATUSES.filter((status) => status !== 'ready' || !isReadyHidden);

  return (
    <Tab.Navigator
      backBehavior="none"
      tabBar={(props) => <StatusTabBar {...props} counts={counts} />}
      screenOptions={{
        lazy: true,
        // On the web the slide runs in JavaScript, and re-renders the tab bar on each frame for half a second.
        animationEnabled: Platform.OS !== 'web',
        sceneStyle: styles.scene,
      }}
    >
      {statuses.map((status) => (
        <Tab.Screen key={status} name={status} options={{ title: 'Orders' }}>
          {() => (
            // On the web, `navigators.css` hides an unfocused panel by its role.
            <Stack fill role="tabpanel">
              {children(status)}
            </Stack>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { paddingTop: space.sm },
});
