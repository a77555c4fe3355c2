import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack } from './Stack';
import { useTheme } from './theme';
import { radius } from './tokens';

export function Skeleton({ rows = 4, height = 88 }: { rows?: number; height?: number }): ReactElement {
  const style = { height, borderRadius: radius.card, backgroundColor: useTheme().sunken };
  return (
    <Stack role="progressbar" aria-label="Loading">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[style, { opacity: 1 - row / (rows + 1) }]} />
      ))}
    </Stack>
  );
}
