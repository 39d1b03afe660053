// Every colour, size and text style of the app.
import type { TextStyle } from 'react-native';

export const colors = {
  crimson: '#b1123c',
  rose: '#d8345f',
  magenta: '#b5179e',
  /** Decoration only: white text on it is too faint. */
  coral: '#e9486a',
  /** A resting tile of the tab bar. */
  tile: '#c3224c',
  ink: '#111827',
  muted: '#4b5563',
  placeholder: '#666d7a',
  white: '#ffffff',
  page: '#f7f7fb',
  card: '#ffffff',
  field: '#fff7fa',
  fieldBorder: 'rgba(177, 18, 60, 0.22)',
  tint: 'rgba(177, 18, 60, 0.08)',
  /** The unfilled part of a progress bar, and the sign-in page's circles. */
  blush: '#ffe3ee',
  hairline: 'rgba(17, 24, 39, 0.08)',
  outline: 'rgba(17, 24, 39, 0.18)',
  disabled: '#f0f1f4',
  skeleton: '#e5e7eb',
  success: '#047857',
  successSoft: '#ecfdf5',
  danger: '#b91c1c',
  dangerSoft: '#fef2f2',
  warning: '#92400e',
  warningSoft: '#fffbeb',
  star: '#b45309',
  /** Controls and cards that sit on the brand gradient. */
  glass: 'rgba(17, 24, 39, 0.24)',
  /** Controls that sit on a photo, which may be white. */
  darkGlass: 'rgba(17, 24, 39, 0.62)',
  lightGlass: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

/** Spread one into a LinearGradient. */
export const gradients = {
  header: { colors: [colors.crimson, colors.magenta] },
  button: { colors: [colors.rose, colors.magenta], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
  scrim: { colors: ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.78)'] },
} as const;

export const avatarColors = ['#b5179e', '#047857', '#1e3a8a', '#9a3412', '#6d28d9', '#0e7490'];

export const radii = {
  header: 26,
  photo: 24,
  card: 20,
  control: 16,
  icon: 14,
  round: 999,
} as const;

export const space = { xs: 4, sm: 8, md: 10, lg: 12, gutter: 16, xl: 24 } as const;

export const sizes = { control: 52, touch: 44, dialog: 420, column: 600 } as const;

export const shadows = {
  card: { boxShadow: '0 6px 16px rgba(17, 24, 39, 0.07)' },
  button: { boxShadow: '0 6px 14px rgba(216, 52, 95, 0.28)' },
  floating: { boxShadow: '0 8px 24px rgba(17, 24, 39, 0.22)' },
} as const;

export const typography = {
  display: { fontSize: 30, fontWeight: '900' },
  title: { fontSize: 22, fontWeight: '900' },
  cardTitle: { fontSize: 20, fontWeight: '900' },
  heading: { fontSize: 16, fontWeight: '800' },
  strong: { fontSize: 15, fontWeight: '800' },
  input: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15, fontWeight: '600', lineHeight: 21 },
  caption: { fontSize: 14, fontWeight: '500', lineHeight: 19 },
  chip: { fontSize: 13, fontWeight: '800' },
  label: { fontSize: 12, fontWeight: '800' },
} as const satisfies Record<string, TextStyle>;
