// The colours that the app and the web pages share, in light and in dark.
import type { Category } from './vocabulary';

export const PALETTE = {
  /** Fills under white text. They are the same in the dark, where they are too dim for text. */
  crimson: '#b1123c',
  rose: '#d8345f',
  magenta: '#b5179e',
  white: '#ffffff',
  /** Text, icons and lines in the brand's colour. */
  brand: '#b1123c',
  headerTop: '#b1123c',
  headerBottom: '#b5179e',
  ink: '#111827',
  muted: '#4b5563',
  placeholder: '#666d7a',
  page: '#f7f7fb',
  card: '#ffffff',
  field: '#f7f7fb',
  outline: 'rgba(17, 24, 39, 0.18)',
  tint: 'rgba(177, 18, 60, 0.08)',
  hairline: 'rgba(17, 24, 39, 0.08)',
  disabled: '#f0f1f4',
  success: '#047857',
  successSoft: '#ecfdf5',
  danger: '#b91c1c',
  dangerSoft: '#fef2f2',
  warning: '#92400e',
  warningSoft: '#fffbeb',
  /** Controls and cards that sit on the brand gradient. */
  glass: 'rgba(17, 24, 39, 0.24)',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  shadow: 'rgba(17, 24, 39, 0.07)',
};

export const DARK_PALETTE: typeof PALETTE = {
  ...PALETTE,
  brand: '#ff8fab',
  headerTop: '#7d0d2b',
  headerBottom: '#6f0f62',
  ink: '#f6f1f5',
  muted: '#b9afbd',
  placeholder: '#a59ba9',
  page: '#120e14',
  card: '#211a24',
  field: '#19131c',
  outline: 'rgba(246, 241, 245, 0.22)',
  tint: 'rgba(255, 143, 171, 0.13)',
  hairline: 'rgba(246, 241, 245, 0.08)',
  disabled: '#312935',
  success: '#6ee7b7',
  successSoft: '#0b3b2e',
  danger: '#ff9b8f',
  dangerSoft: '#451616',
  warning: '#fcd34d',
  warningSoft: '#3a2a0a',
  glass: 'rgba(0, 0, 0, 0.28)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/** What stands in for a missing photo. */
export const CATEGORY_GRADIENTS: Record<Category, [string, string]> = {
  sports: ['#0c4a6e', '#0284c7'],
  fitness: ['#9f1239', '#ea580c'],
  outdoors: ['#047857', '#65a30d'],
  wellness: ['#115e59', '#14b8a6'],
  food: ['#991b1b', '#f97316'],
  coffee: ['#92400e', '#e08a0b'],
  arts: ['#86198f', '#ec4899'],
  photography: ['#1f2937', '#64748b'],
  music: ['#5b21b6', '#db2777'],
  gaming: ['#1e3a8a', '#7c3aed'],
  tech: ['#0f172a', '#0891b2'],
  learning: ['#3730a3', '#3b82f6'],
  nightlife: ['#1e1b4b', '#a21caf'],
  travel: ['#0369a1', '#10b981'],
  other: ['#b1123c', '#b5179e'],
};

const variables = (palette: typeof PALETTE) =>
  Object.entries(palette)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');

/** Both palettes as CSS variables, such as `--ink`, which follow the device. */
export const paletteCss = () => `
  :root { color-scheme: light dark; ${variables(PALETTE)} }
  @media (prefers-color-scheme: dark) { :root { ${variables(DARK_PALETTE)} } }`;
