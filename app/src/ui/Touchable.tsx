import type { ReactElement } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
  /** Tells a screen reader on the web that a press opens a dialog. Phones have no such attribute. */
  opensSheet?: boolean | undefined;
}

/** Anything that can be tapped. It shows when it is pressed and when it is disabled. */
export function Touchable({ style, disabled, opensSheet, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-haspopup={opensSheet ? 'dialog' : undefined}
      {...props}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
