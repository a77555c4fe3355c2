import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { memoizeStyle } from './memoize-style';
import { useTheme } from './theme';
import { fontFamily, textSizes, maxFontScales } from './tokens';

export interface TextProps extends NativeTextProps {
  size?: keyof typeof textSizes;
  bold?: boolean;
  muted?: boolean;
  color?: string;
  align?: 'center' | 'right';
  /** Digits of equal width, for money and counts. */
  figures?: boolean;
}

export function Text({
  size = 'body',
  bold,
  muted,
  color,
  align,
  figures,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[size]}
      {...props}
      style={[
        styles.base,
        styles[size],
        bold && styles.bold,
        figures && styles.figures,
        align && styles[align],
        getColorStyle(color ?? (muted ? theme.muted : theme.text)),
        style,
      ]}
    />
  );
}

const getColorStyle = memoizeStyle((color: string) => ({ color }));

const styles = StyleSheet.create({
  ...textSizes,
  base: { fontFamily, flexShrink: 1, maxWidth: '100%' },
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  figures: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
