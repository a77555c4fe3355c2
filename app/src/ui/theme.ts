import { DEFAULT_COLOR } from '@grocer/core/stores/layout';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';
import { createContext, use } from 'react';
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import { darkPalette, lightPalette, type Palette, size } from './tokens';

extend([a11y, mix]);

export interface Theme extends Palette {
  dark: boolean;
  /** The store's colour, to fill the main action and the selected state. */
  primary: string;
  onPrimary: string;
  /** The store's colour, deepened or lightened until it can be read as text. */
  accent: string;
  accentTint: string;
}

export const BrandColorContext = createContext(DEFAULT_COLOR);

/** Provided once, because `useColorScheme` would add a subscription for every text and button. */
export const DarkModeContext = createContext(false);

const themes = new Map<string, Theme>();

export function useTheme(): Theme {
  const brand = use(BrandColorContext);
  const dark = use(DarkModeContext);
  return themeFor(brand, dark);
}

export function themeFor(brand: string, dark: boolean): Theme {
  const theme = themes.get(brand + dark) ?? buildTheme(brand, dark);
  themes.set(brand + dark, theme);
  return theme;
}

function buildTheme(brand: string, dark: boolean): Theme {
  const palette = dark ? darkPalette : lightPalette;
  const primary = standingOut(brand, palette.surface, dark ? 3 : 1.3);
  const accentTint = colord(palette.surface)
    .mix(primary, dark ? 0.2 : 0.12)
    .toHex();
  return {
    ...palette,
    dark,
    primary,
    onPrimary: colord('#ffffff').isReadable(primary) ? '#ffffff' : '#000000',
    accent: standingOut(standingOut(brand, accentTint, 4.6), palette.sunken, 4.6),
    accentTint,
  };
}

function standingOut(color: string, ground: string, contrast: number): string {
  const step = colord(ground).isDark() ? 0.02 : -0.02;
  let candidate = colord(color);
  while (candidate.contrast(ground) < contrast) candidate = candidate.lighten(step);
  return candidate.toHex();
}

/** Gives a hook for styles that depend on the theme. They are built once for each theme. */
export function themedStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= size.tablet;
}
