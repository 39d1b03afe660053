// The colours that the app and the web pages share.

export const PALETTE = {
  crimson: '#b1123c',
  rose: '#d8345f',
  magenta: '#b5179e',
  ink: '#111827',
  muted: '#4b5563',
  white: '#ffffff',
  page: '#f7f7fb',
  card: '#ffffff',
  field: '#fff7fa',
  fieldBorder: 'rgba(177, 18, 60, 0.22)',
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
} as const;
