import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { memoizeStyle } from './memoize-style';
import { type Space, space } from './tokens';

export interface StackProps extends ViewProps {
  gap?: Space;
  pad?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({
  gap = 'md',
  pad = 'none',
  align,
  justify,
  fill,
  style,
  ...props
}: StackProps): ReactElement {
  return <View {...props} style={[getLayoutStyle(gap, pad, align, justify), fill && styles.fill, style]} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactElement {
  return <Stack gap="sm" align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const getLayoutStyle = memoizeStyle(
  (gap: Space, pad: Space, alignItems: StackProps['align'], justifyContent: StackProps['justify']) => ({
    gap: space[gap],
    padding: pad === 'none' ? undefined : space[pad],
    alignItems,
    justifyContent,
  }),
);

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
