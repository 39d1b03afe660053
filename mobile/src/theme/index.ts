export * from './categories';
export type { IconName } from './icons';
export * from './tokens';
export type { ColorName, Colors, Theme } from './themes';
export * from './useTheme';
