import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getToneColor } from '../../ui/map/map-content';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space, type Tone } from '../../ui/tokens';

/** A list row's counterpart of the stop's numbered map marker. */
export function StopNumber({ number, tone }: { number: number; tone: Tone }): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: getToneColor(theme, tone) }]}>
      <Text size="small" bold figures color={theme.surface}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: space.xxl,
    minHeight: space.xxl,
    borderRadius: space.xxl,
  },
});
