// Android's Back button.
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a handler and its screen is in front, Back calls it instead of leaving. */
export function useBackButton(handler: (() => void) | undefined) {
  const navigation = use(NavigationContext);
  const active = Boolean(handler) && Platform.OS === 'android';
  const handle = useEffectEvent(() => {
    if (navigation?.isFocused() === false) return false;
    handler?.();
    return true;
  });

  useEffect(() => {
    if (!active) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => subscription.remove();
  }, [active]);
}
