import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Row } from './Stack';
import { type Space, space } from './tokens';

interface GridProps {
  columnCount: number;
  gap?: Space;
  children: ReactNode;
}

/** Reduces `columnCount` for large text, so that each tile still fits its content. */
export function useTileColumnCount(columnCount: number): number {
  return Math.max(1, Math.round(columnCount / Math.max(1, useWindowDimensions().fontScale)));
}

/** Lays out `children` in columns of equal width, row by row. */
export function Grid({ columnCount, gap = 'md', children }: GridProps): ReactElement {
  const padding = space[gap] / 2;
  // Rounded down, because a row whose widths sum to more than 100% would wrap.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <Row wrap gap="none" align="stretch" style={{ margin: -padding }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={{ width, padding }}>
            {child}
          </View>
        ))}
    </Row>
  );
}
