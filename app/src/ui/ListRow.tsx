import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { useTheme } from './theme';
import { size, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'opensSheet'> {
  title: string;
  subtitle?: string | undefined;
  /** For an email address, which would wrap in the middle of a word. */
  truncatesSubtitle?: boolean;
  leading?: ReactNode;
  /** A chevron, unless given, when the row can be pressed. */
  trailing?: ReactNode;
  selected?: boolean;
  /** For a row that shows and hides other rows. */
  expanded?: boolean;
  onPress?: (() => void) | undefined;
}

export function ListRow({
  title,
  subtitle,
  truncatesSubtitle,
  leading,
  trailing,
  selected,
  expanded,
  opensSheet,
  onPress,
}: ListRowProps): ReactElement {
  const theme = useTheme();
  const style = [styles.row, selected && { backgroundColor: theme.accentTint }];
  const content = (
    <>
      {leading}
      <SplitRow fill trailing={trailing}>
        <Text>{title}</Text>
        {subtitle ? (
          <Text size="small" muted numberOfLines={truncatesSubtitle ? 1 : undefined}>
            {subtitle}
          </Text>
        ) : null}
      </SplitRow>
      {trailing === undefined && onPress && <ChevronRight size={20} color={theme.muted} />}
    </>
  );
  return onPress ? (
    <Touchable aria-expanded={expanded} opensSheet={opensSheet} style={style} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.largeTarget,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
