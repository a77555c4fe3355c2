import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack } from './Stack';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, size, space } from './tokens';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  hint?: string | undefined;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, hint, value, onChange, disabled }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack fill gap="none">
        <Text>{label}</Text>
        {hint ? (
          <Text size="small" muted>
            {hint}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.target },
  track: { width: 52, padding: space.xs, borderRadius: radius.card, backgroundColor: theme.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: theme.primary },
  thumb: { width: space.xl, height: space.xl, borderRadius: radius.card, backgroundColor: theme.surface },
  thumbOn: { backgroundColor: theme.onPrimary },
}));
