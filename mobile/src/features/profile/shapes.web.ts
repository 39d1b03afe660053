// A browser draws SVG itself, so it need not download the library.
export const Svg = 'svg';
export const Circle = 'circle';
