export * from './categories';
export * from './tokens';
export type { ColorName, Colors, Theme } from './themes';
export * from './useTheme';
