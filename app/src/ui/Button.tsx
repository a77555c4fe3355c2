import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useConnection } from '../data/connection';
import { Icon } from './Icon';
import { getSurfaceStyle } from './memoize-style';
import { Text } from './Text';
import { type Theme, useTheme } from './theme';
import { radius, size, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useTask } from './use-task';

type Kind = 'primary' | 'secondary' | 'soft' | 'plain' | 'danger';

export interface ButtonProps extends Pick<TouchableProps, 'opensSheet'> {
  label: string;
  /** If it gives a promise, the button is busy until that settles, and a failure becomes a toast. */
  onPress: () => unknown;
  kind?: Kind;
  icon?: LucideIcon;
  /** Shows only the icon. The label is still read out. */
  iconOnly?: boolean;
  large?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** It changes something on the server, and so is disabled while offline. */
  writes?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  iconOnly,
  large,
  opensSheet,
  ...state
}: ButtonProps): ReactElement {
  const { color, backgroundColor, borderColor } = colorsOf(kind, useTheme());
  const { online } = useConnection();
  const [press, running] = useTask(onPress);
  const busy = running || state.busy;

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      opensSheet={opensSheet}
      disabled={state.disabled || (state.writes && !online)}
      onPress={() => press()}
      style={[
        styles.button,
        large && styles.large,
        iconOnly && styles.iconOnly,
        getSurfaceStyle(backgroundColor, borderColor),
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon icon={icon} size={20} color={color} />
      )}
      {!iconOnly && (
        <Text bold align="center" color={color} size={large ? 'title' : 'body'}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

function colorsOf(
  kind: Kind,
  theme: Theme,
): { color: string; backgroundColor?: string; borderColor?: string } {
  return {
    primary: { color: theme.onPrimary, backgroundColor: theme.primary },
    secondary: { color: theme.text, backgroundColor: theme.surface, borderColor: theme.border },
    soft: { color: theme.accent, backgroundColor: theme.accentTint },
    plain: { color: theme.accent },
    danger: { color: theme.tones.red.ink, backgroundColor: theme.tones.red.tint },
  }[kind];
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.target,
    minWidth: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  large: { minHeight: size.largeTarget, minWidth: size.largeTarget },
  iconOnly: { paddingHorizontal: space.none },
});
