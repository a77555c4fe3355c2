import type { BoardStatus } from '@grocer/core/orders/board';
import { STATUS_LABELS } from '@grocer/core/orders/status';
import { formatNumber } from '@grocer/core/words';
import { CommonActions, useLinkBuilder, useLinkProps } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { useIsTablet, useTheme } from '../../ui/theme';
import { size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { STATUS_LOOKS } from './StatusBadge';

const TAB_LABELS = { ...STATUS_LABELS, delivered: 'Done' };

interface StatusTabProps {
  routeKey: string;
  status: BoardStatus;
  count: number;
  isSelected: boolean;
  onSelect: (routeKey: string) => void;
  onWidthChange: (routeKey: string, width: number) => void;
}

export const StatusTab = memo(function StatusTab({
  routeKey,
  status,
  count,
  isSelected,
  onSelect,
  onWidthChange,
}: StatusTabProps): ReactElement {
  const theme = useTheme();
  const isTablet = useIsTablet();
  const link = useLinkProps({
    href: useLinkBuilder().buildHref(status),
    action: CommonActions.navigate(status),
  });

  function selectTab(event: GestureResponderEvent): void {
    link.onPress(event);
    // The pager would otherwise follow a frame late. A click that opens a new browser tab is not prevented.
    if (event.defaultPrevented) onSelect(routeKey);
  }

  return (
    <Touchable
      {...link}
      role="tab"
      aria-label={`${TAB_LABELS[status]}, ${count}`}
      aria-selected={isSelected}
      onPress={selectTab}
      onLayout={({ nativeEvent }) => onWidthChange(routeKey, nativeEvent.layout.width)}
      style={[styles.tab, isTablet && styles.fittedTab]}
    >
      <Text size="small" bold numberOfLines={1} color={isSelected ? theme.accent : theme.muted}>
        {TAB_LABELS[status]}
      </Text>
      {count ? <Badge label={formatNumber(count)} tone={STATUS_LOOKS[status].tone} /> : null}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.target + space.xs,
    paddingHorizontal: space.md,
  },
  // All the tabs fit across the list's widest pane.
  fittedTab: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.sm },
});
