import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

export function ProgressBar({
  label,
  value,
  max,
}: {
  label: string;
  value: number;
  max: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * value) / max}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { borderRadius: radius.control, backgroundColor: theme.sunken, overflow: 'hidden' },
  fill: { height: space.md, borderRadius: radius.control, backgroundColor: theme.primary },
}));
