// What shows behind the app: the phone's root view, or the page beside the column in a browser.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from '@/theme';

export function useWindowColor() {
  const { page } = useTheme().colors;
  useEffect(() => void setBackgroundColorAsync(page), [page]);
}
