// The theme that follows the device, and styles made from it.
import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { themes, type Theme } from './themes';

const deviceTheme = () => themes[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];

// One listener for the whole app: `useColorScheme` would add one for every piece of text.
const useDeviceTheme = create(deviceTheme);
Appearance.addChangeListener(() => useDeviceTheme.setState(deviceTheme(), true));

export const useTheme = (): Theme => useDeviceTheme();

/** Builds a sheet once for each theme, and returns the hook that picks the current one. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T) {
  const sheets = {
    light: StyleSheet.create(build(themes.light)),
    dark: StyleSheet.create(build(themes.dark)),
  };
  return function useStyles(): T {
    return sheets[useTheme().scheme];
  };
}
