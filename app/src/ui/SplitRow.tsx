import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { memoizeStyle } from './memoize-style';
import { space } from './tokens';

/** About one long word, at a font scale of 1. */
const MIN_TEXT_WIDTH = 96;

interface SplitRowProps extends ViewProps {
  trailing: ReactNode;
  /** Takes the width that its siblings in a row leave. */
  fill?: boolean;
}

/** Puts `trailing` beside `children`, or below them if they would be left too narrow to read. */
export function SplitRow({ trailing, fill, children, style, ...props }: SplitRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View {...props} style={[styles.row, fill && styles.fill, style]}>
      <View style={getContentStyle(fontScale)}>{children}</View>
      {trailing}
    </View>
  );
}

const getContentStyle = memoizeStyle((fontScale: number) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: MIN_TEXT_WIDTH * fontScale,
}));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    rowGap: space.xs,
  },
});
