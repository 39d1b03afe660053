// Every colour of the app, in light and in dark.
import { DARK_PALETTE, PALETTE } from '@nearby/core';

const light = {
  ...PALETTE,
  /** Magenta as an icon or a line. */
  accent: '#b5179e',
  star: '#b45309',
  tabBar: '#b1123c',
  /** A resting tile of the tab bar. */
  tile: '#c3224c',
  tileEdge: '#ffe3ee',
  /** The unfilled part of a progress bar, and the sign-in page's circles. */
  blush: '#ffe3ee',
  signInPage: PALETTE.white,
  skeleton: '#e5e7eb',
  /** Controls that sit on a photo, which may be white. */
  darkGlass: 'rgba(17, 24, 39, 0.62)',
  lightGlass: 'rgba(255, 255, 255, 0.16)',
  transparent: 'transparent',
  /** The map that the app draws itself when it has no tiles. */
  land: '#e4ebdf',
  water: '#c5dcec',
  grid: 'rgba(255, 255, 255, 0.55)',
  /** The device's own position, in the blue that every map gives it. */
  here: '#2563eb',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  ...DARK_PALETTE,
  accent: '#f0a0e4',
  star: '#fbbf24',
  tabBar: '#5c0a20',
  tile: '#7d1533',
  blush: '#43202f',
  signInPage: DARK_PALETTE.page,
  skeleton: '#352c39',
  land: '#332e39',
  water: '#0e2236',
  grid: 'rgba(255, 255, 255, 0.06)',
};

const themeOf = (scheme: 'light' | 'dark', colors: Colors) => ({
  scheme,
  colors,
  /** Spread one into a LinearGradient. */
  gradients: {
    header: { colors: [colors.headerTop, colors.headerBottom] },
    button: { colors: [colors.rose, colors.magenta], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
    scrim: { colors: ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.78)'] },
  } as const,
});

export type Theme = ReturnType<typeof themeOf>;

export const themes = { light: themeOf('light', light), dark: themeOf('dark', dark) };
