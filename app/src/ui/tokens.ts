import { Platform } from 'react-native';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { control: 10, card: 16 } as const;

export const size = {
  target: 44,
  /** For screens that are used one-handed and in a hurry. */
  largeTarget: 56,
  formWidth: 640,
  pageWidth: 1200,
  /** From this width there is a side rail, and a list sits beside its detail. */
  tablet: 768,
} as const;

export const fontFamily = Platform.select({ web: '"Inter Variable", system-ui, sans-serif' });

export const textSizes = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  small: { fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;

/** Large text grows less than body text, as in the platforms' own type scales. 0 means no limit. */
export const maxFontScales = { display: 1.3, title: 1.6, body: 0, small: 0, caption: 0 } as const;

export const lightPalette = {
  background: '#f7f5f1',
  surface: '#ffffff',
  sunken: '#efece6',
  border: '#e5e1d9',
  outline: '#938c80',
  text: '#1f1c18',
  muted: '#686156',
  scrim: 'rgba(31, 28, 24, 0.45)',
  tones: {
    neutral: { ink: '#57514a', tint: '#efece6' },
    blue: { ink: '#1d55b8', tint: '#e6eefc' },
    amber: { ink: '#875200', tint: '#fdf0d5' },
    violet: { ink: '#6338b8', tint: '#efe9fb' },
    teal: { ink: '#0b6870', tint: '#ddf3f4' },
    green: { ink: '#1b6b3c', tint: '#e2f3e7' },
    red: { ink: '#b3261e', tint: '#fce9e7' },
  },
};

export type Palette = typeof lightPalette;
export type Tone = keyof Palette['tones'];

export const darkPalette: Palette = {
  background: '#151311',
  surface: '#201d1a',
  sunken: '#2c2824',
  border: '#37322d',
  outline: '#7a7267',
  text: '#f3efe9',
  muted: '#aea698',
  scrim: 'rgba(0, 0, 0, 0.6)',
  tones: {
    neutral: { ink: '#cfc8bc', tint: '#2f2b27' },
    blue: { ink: '#9dbffb', tint: '#1b2a45' },
    amber: { ink: '#f3c26b', tint: '#3a2c10' },
    violet: { ink: '#c6aefb', tint: '#2c2247' },
    teal: { ink: '#7fd6dc', tint: '#123336' },
    green: { ink: '#8ad5a3', tint: '#16321f' },
    red: { ink: '#f7a59e', tint: '#421c19' },
  },
};
