import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { themedStyles, useTheme } from './theme';
import { fontFamily, radius, size, space, textSizes } from './tokens';

export interface InputProps extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  invalid?: boolean;
  /** An icon inside the start of the box. */
  leading?: ReactNode;
  /** A unit or a button inside the end of the box. */
  trailing?: ReactNode;
}

export function Input({ invalid, leading, trailing, style, ...props }: InputProps): ReactElement {
  const styles = useInputStyles();
  return (
    <View>
      <TextInput
        placeholderTextColor={useTheme().muted}
        aria-invalid={invalid}
        {...props}
        style={[
          styles.box,
          styles.text,
          props.multiline && styles.multiline,
          invalid && styles.invalid,
          Boolean(leading) && styles.afterLeading,
          Boolean(trailing) && styles.beforeTrailing,
          style,
        ]}
      />
      {leading ? <View style={[styles.inset, styles.leading]}>{leading}</View> : null}
      {trailing ? <View style={[styles.inset, styles.trailing]}>{trailing}</View> : null}
    </View>
  );
}

export const useInputStyles = themedStyles((theme) => ({
  box: {
    minHeight: size.target + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
  },
  text: { fontFamily, fontSize: textSizes.body.fontSize, color: theme.text },
  multiline: { minHeight: 2 * size.target, textAlignVertical: 'top' },
  invalid: { borderColor: theme.tones.red.ink },
  afterLeading: { paddingStart: size.target },
  beforeTrailing: { paddingEnd: size.largeTarget },
  inset: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  leading: { start: 0, width: size.target },
  trailing: { end: space.xs, minWidth: size.target },
}));
