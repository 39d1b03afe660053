// The colours of the map that the app draws itself when it has no tiles.

export const mapColors = {
  land: '#e4ebdf',
  water: '#c5dcec',
  /** The device's own position, in the blue that every map gives it. */
  here: '#2563eb',
  grid: 'rgba(255, 255, 255, 0.55)',
} as const;
