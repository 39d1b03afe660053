// What is the same in light and in dark: sizes, shadows, text styles and avatars' colours.
import { PALETTE } from '@nearby/core';
import type { TextStyle } from 'react-native';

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

export const sizes = {
  control: 52,
  touch: 44,
  dialog: 420,
  column: 600,
  shortWindow: 660,
  narrowWindow: 360,
} as const;

export const shadows = {
  card: { boxShadow: `0 6px 16px ${PALETTE.shadow}` },
  button: { boxShadow: '0 6px 14px rgba(216, 52, 95, 0.28)' },
  floating: { boxShadow: '0 8px 24px rgba(17, 24, 39, 0.22)' },
} as const;

export const typography = {
  display: { fontSize: 30, fontWeight: '900' },
  title: { fontSize: 22, fontWeight: '900' },
  cardTitle: { fontSize: 20, fontWeight: '900' },
  rowTitle: { fontSize: 17, fontWeight: '900', lineHeight: 21 },
  heading: { fontSize: 16, fontWeight: '800' },
  strong: { fontSize: 15, fontWeight: '800' },
  input: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15, fontWeight: '600', lineHeight: 21 },
  caption: { fontSize: 14, fontWeight: '500', lineHeight: 19 },
  detail: { fontSize: 13, fontWeight: '500' },
  chip: { fontSize: 13, fontWeight: '800' },
  label: { fontSize: 12, fontWeight: '800' },
} as const satisfies Record<string, TextStyle>;
