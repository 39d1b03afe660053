// Whether no other screen covers this one. Unlike `useIsFocused`, it also works outside the stack.
import { NavigationContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';

export function useIsInFront() {
  const navigation = use(NavigationContext);
  function subscribe(onChange: () => void) {
    const stops = (['focus', 'blur'] as const).map((name) =>
      navigation?.addListener(name, onChange),
    );
    return () => stops.forEach((stop) => stop?.());
  }
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
