import { type ReactElement, useState } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: ViewProps['style'];
  /** Tells a screen reader on the web that a press opens a dialog. Phones have no such attribute. */
  opensSheet?: boolean | undefined;
}

/** Anything that can be tapped. It shows when it is pressed and when it is disabled. */
export function Touchable({ style, disabled, opensSheet, ...props }: TouchableProps): ReactElement {
  // With a function as its `style`, a `Pressable` on the web would also re-render on hover, focus and blur.
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      aria-haspopup={opensSheet ? 'dialog' : undefined}
      {...props}
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
