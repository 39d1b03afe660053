// The name and address of the pin, and the question that comes when the pin leaves them behind.
import {
  addressTyped,
  formatDistance,
  joinAddress,
  nameTyped,
  strayedKm,
  wordsDropped,
  wordsKept,
} from '@nearby/core';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, TextField } from '@/components';
import { space } from '@/theme';
import type { StepProps } from '../useHostingForm';

export function PlaceWords({ form: { draft, errors, lookUp, change } }: StepProps) {
  const placeholder = lookUp.busy ? 'Looking it up…' : undefined;
  return (
    <>
      <TextField
        label="Name of the meeting point"
        placeholder={placeholder ?? 'e.g. By the fountain'}
        value={draft.placeName}
        onChangeText={(placeName) => change((latest) => nameTyped(latest, placeName))}
        hint={
          draft.typedName || draft.namedWithin
            ? undefined
            : 'Change it to what guests should look for.'
        }
        error={errors.placeName}
      />
      <TextField
        label="Address"
        placeholder={placeholder}
        value={draft.address}
        onChangeText={(address) => change((latest) => addressTyped(latest, address))}
        error={errors.address}
      />
    </>
  );
}

export function StrayedPinQuestion({ form: { draft, errors, reader, change } }: StepProps) {
  const km = strayedKm(draft);
  if (km === null) return null;
  const own = joinAddress(
    draft.typedName ? draft.placeName : '',
    draft.typedAddress ? draft.address : '',
  );
  const answer = { compact: true, variant: 'tinted', style: styles.answer } as const;
  return (
    <>
      <Notice
        tone={errors.lat ? 'danger' : 'warning'}
        icon="help-circle"
        title={`The pin moved ${formatDistance(km, reader.unit)}`}
        message={`Is it still “${own}”?`}
      />
      <View style={styles.answers}>
        <Button {...answer} label="Yes, keep it" onPress={() => change(wordsKept)} />
        <Button {...answer} label="No, a new place" onPress={() => change(wordsDropped)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1, maxWidth: '100%' },
});
