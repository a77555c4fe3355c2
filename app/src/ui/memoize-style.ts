import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Registers the style that `buildStyle` returns once for each list of arguments, which must be few. Unlike an
 * inline style, it is not diffed on each render, and on the web it becomes shared CSS classes.
 */
export function memoizeStyle<Args extends (string | number | undefined)[], Style extends TextStyle>(
  buildStyle: (...args: Args) => Style,
): (...args: Args) => Style {
  const styles = new Map<string, Style>();
  return (...args) => {
    const key = args.join();
    const cachedStyle = styles.get(key);
    if (cachedStyle) return cachedStyle;
    const { style } = StyleSheet.create({ style: buildStyle(...args) });
    styles.set(key, style);
    return style;
  };
}

export const getSurfaceStyle = memoizeStyle((backgroundColor?: string, borderColor?: string) => ({
  backgroundColor,
  borderColor: borderColor ?? 'transparent',
}));
