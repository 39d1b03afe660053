// Android's Back button.
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** While there is a handler and its screen is in front, Back calls it instead of leaving. */
export function useBackButton(handler: (() => void) | undefined) {
  const navigation = use(NavigationContext);
  const active = Boolean(handler) && Platform.OS === 'android';
  const handle = useLatestCallback(() => {
    if (navigation?.isFocused() === false) return false;
    handler?.();
    return true;
  });

  useEffect(() => {
    if (!active) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handle);
    return () => subscription.remove();
  }, [active, handle]);
}
