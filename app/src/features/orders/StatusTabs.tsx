import type { OrderFilters } from '@grocer/core/orders/api';
import { BOARD_STATUSES, type BoardStatus, getListedCount } from '@grocer/core/orders/board';
import { STATUS_LABELS } from '@grocer/core/orders/status';
import { formatNumber } from '@grocer/core/words';
import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useMemberStore } from '../../data/current-store';
import { Badge } from '../../ui/Badge';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useOrderCounts } from './queries';
import { STATUS_LOOKS } from './StatusBadge';

const Tab = createMaterialTopTabNavigator();
const TAB_LABELS = { ...STATUS_LABELS, delivered: 'Done' };

interface StatusTabsProps {
  filters: OrderFilters;
  children: (status: BoardStatus) => ReactElement;
}

export function StatusTabs({ filters, children }: StatusTabsProps): ReactElement {
  const styles = useStyles();
  const counts = useOrderCounts(filters).data ?? {};
  // Orders that were ready before the store began to skip the step keep the tab until they leave.
  const isReadyHidden = useMemberStore().workflowSkipReady && !counts.ready;
  const statuses = BOARD_STATUSES.filter((status) => status !== 'ready' || !isReadyHidden);

  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{
        lazy: true,
        // On the web the slide runs in JavaScript, and re-renders the tab bar on each frame for half a second.
        animationEnabled: Platform.OS !== 'web',
        sceneStyle: styles.scene,
        tabBarScrollEnabled: true,
        tabBarStyle: styles.bar,
        tabBarItemStyle: styles.tab,
        tabBarIndicatorStyle: styles.indicator,
      }}
    >
      {statuses.map((status) => (
        <Tab.Screen
          key={status}
          name={status}
          options={{
            title: 'Orders',
            tabBarAccessibilityLabel: `${TAB_LABELS[status]}, ${getListedCount(counts, status)}`,
            tabBarLabel: ({ focused }) => (
              <StatusLabel status={status} count={getListedCount(counts, status)} focused={focused} />
            ),
          }}
        >
          {() => (
            <Stack fill role="tabpanel">
              {children(status)}
            </Stack>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

interface StatusLabelProps {
  status: BoardStatus;
  count: number;
  focused: boolean;
}

/** Memoized, because the tab bar renders every label twice on each navigation. */
const StatusLabel = memo(function StatusLabel({ status, count, focused }: StatusLabelProps): ReactElement {
  const theme = useTheme();
  return (
    <Row>
      <Text size="small" bold numberOfLines={1} color={focused ? theme.accent : theme.muted}>
        {TAB_LABELS[status]}
      </Text>
      {count ? <Badge label={formatNumber(count)} tone={STATUS_LOOKS[status].tone} /> : null}
    </Row>
  );
});

const useStyles = themedStyles((theme) => ({
  scene: { paddingTop: space.sm },
  bar: {
    backgroundColor: theme.background,
    borderBottomWidth: 1,
    borderColor: theme.border,
    elevation: 0,
    boxShadow: 'none',
  },
  tab: { width: 'auto', paddingHorizontal: space.md },
  indicator: { height: 3, backgroundColor: theme.accent },
}));
