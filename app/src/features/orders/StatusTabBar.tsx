import { sum } from '@grocer/core/decimal';
import { type BoardStatus, getListedCount } from '@grocer/core/orders/board';
import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { type ComponentRef, type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Animated, ScrollView } from 'react-native';
import { themedStyles } from '../../ui/theme';
import { StatusTab } from './StatusTab';

/** The indicator is scaled from this width, because the native driver cannot animate `width`. */
const INDICATOR_WIDTH = 100;

interface StatusTabBarProps extends MaterialTopTabBarProps {
  counts: Parameters<typeof getListedCount>[0];
}

/** Replaces the navigator's own bar, which renders each label twice and re-renders every tab on a switch. */
export function StatusTabBar({ state, position, layout, jumpTo, counts }: StatusTabBarProps): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [widthsByKey, setWidthsByKey] = useState<Record<string, number>>({});
  const recordWidth = useCallback(
    (routeKey: string, width: number) => setWidthsByKey((current) => ({ ...current, [routeKey]: width })),
    [],
  );
  const widths = state.routes.map(({ key }) => widthsByKey[key] ?? 0);
  const centers = widths.map((width, index) => sum(widths.slice(0, index)) + width / 2);

  const scrollOffset = Math.max(0, (centers[state.index] ?? 0) - layout.width / 2);
  useEffect(() => scrollView.current?.scrollTo({ x: scrollOffset }), [scrollOffset]);

  const inputRange = [...widths.keys()];
  const translateX = position.interpolate({ inputRange, outputRange: centers });
  const scaleX = position.interpolate({
    inputRange,
    outputRange: widths.map((width) => width / INDICATOR_WIDTH),
  });
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {state.routes.map(({ key, name }, index) => (
        <StatusTab
          key={key}
          routeKey={key}
          status={name as BoardStatus}
          count={getListedCount(counts, name as BoardStatus)}
          isSelected={index === state.index}
          onSelect={jumpTo}
          onWidthChange={recordWidth}
        />
      ))}
      <Animated.View style={[styles.indicator, { transform: [{ translateX }, { scaleX }] }]} />
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: theme.border },
  tabs: { flexGrow: 1 },
  indicator: {
    position: 'absolute',
    bottom: 0,
    left: -INDICATOR_WIDTH / 2,
    width: INDICATOR_WIDTH,
    height: 3,
    backgroundColor: theme.accent,
  },
}));
