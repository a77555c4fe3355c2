import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import { space, type Tone } from './tokens';

/** Hidden from screen readers, so the progress must also be stated in text. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, tone }: { fraction: number; tone: Tone }): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: theme.border }]}>
      <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: theme.tones[tone].ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: space.xs },
});
