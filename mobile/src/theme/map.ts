// The colours of the map that the app draws itself when it has no tiles.

export const mapColors = {
  land: '#e4ebdf',
  water: '#c5dcec',
  grid: 'rgba(255, 255, 255, 0.55)',
} as const;
