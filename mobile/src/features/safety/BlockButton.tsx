// Block or Unblock, whichever applies to the person.
import type { BlockedPerson } from '@nearby/core';
import type { StyleProp, ViewStyle } from 'react-native';
import { useOnline } from '@/api/connection';
import { Button } from '@/components';
import { useBlocking } from './useBlocking';

export function BlockButton(props: { person: BlockedPerson; style?: StyleProp<ViewStyle> }) {
  const { blocked, verb, label, busy, toggle } = useBlocking(props.person);
  return (
    <Button
      compact
      variant={blocked ? 'tinted' : 'danger'}
      label={verb}
      aria-label={label}
      busy={busy}
      disabled={!useOnline()}
      onPress={toggle}
      style={props.style}
    />
  );
}
