import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../ui/Text';
import { themedStyles, useTheme } from '../ui/theme';
import { radius, size, space } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useDestinations } from './destinations';
import type { TabDefinition } from './routes';

export const RAIL_WIDTH = 88;

interface NavBarProps {
  layout: 'bar' | 'rail';
  activeName: string | undefined;
  onOpen: (name: string) => void;
}

/** The tabs of the workspace in use: along the bottom of a phone, down the side of a tablet. */
export const NavBar = memo(function NavBar({ layout, activeName, onOpen }: NavBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { tabs } = useDestinations();
  const active = tabs.find((tab) => tab.name === activeName) ?? tabs[0];
  const clearance =
    layout === 'bar' ? { paddingBottom: insets.bottom } : { paddingTop: insets.top + space.lg };

  return (
    <View role="navigation" aria-label="Main" style={[styles[layout], clearance]}>
      {tabs
        .filter((tab) => tab.workspace === active?.workspace)
        .map((tab) => (
          <View key={tab.name} style={layout === 'bar' && styles.share}>
            <Touchable
              aria-label={tab.title}
              aria-current={tab === active ? 'page' : undefined}
              onPress={() => onOpen(tab.name)}
              style={styles.tab}
            >
              <TabLabel tab={tab} isActive={tab === active} />
            </Touchable>
            {/* Outside the button, whose label would hide the count from screen readers. */}
            {tab.useBadge && <Count useBadge={tab.useBadge} />}
          </View>
        ))}
    </View>
  );
});

/** Memoized, because a switch changes only two of the tabs. */
const TabLabel = memo(function TabLabel({
  tab,
  isActive,
}: {
  tab: TabDefinition;
  isActive: boolean;
}): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const color = isActive ? theme.accent : theme.muted;
  return (
    <>
      <View style={[styles.pill, isActive && styles.activePill]}>
        <tab.icon size={22} color={color} />
      </View>
      <Text size="caption" bold color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {tab.title}
      </Text>
    </>
  );
});

function Count({ useBadge }: Required<Pick<TabDefinition, 'useBadge'>>): ReactElement | null {
  const styles = useStyles();
  const { onPrimary } = useTheme();
  const count = useBadge();
  if (!count) return null;
  return (
    <View style={styles.count}>
      <Text size="caption" bold figures align="center" color={onPrimary} maxFontSizeMultiplier={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { flexDirection: 'row', backgroundColor: theme.surface, borderTopWidth: 1, borderColor: theme.border },
  rail: {
    width: RAIL_WIDTH,
    gap: space.md,
    backgroundColor: theme.surface,
    borderEndWidth: 1,
    borderColor: theme.border,
  },
  tab: { alignItems: 'center', gap: 2, minHeight: size.largeTarget, paddingVertical: space.sm },
  share: { flex: 1 },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.card },
  activePill: { backgroundColor: theme.accentTint },
  count: {
    position: 'absolute',
    top: space.xs,
    start: '50%',
    marginStart: space.xs,
    pointerEvents: 'none',
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: theme.surface,
    backgroundColor: theme.primary,
  },
}));
