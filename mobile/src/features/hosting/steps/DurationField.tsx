// How long the activity lasts: a usual length in one tap, or any other in hours and minutes.
import { formatDuration } from '@nearby/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, Field, TextField } from '@/components';
import { space } from '@/theme';
import type { StepProps } from '../useHostingForm';
import { wholeNumber } from './wholeNumber';

const USUAL = [30, 60, 90, 120, 180];
const OTHER = 0;
const OPTIONS = [
  ...USUAL.map((value) => ({ value, label: formatDuration(value) })),
  { value: OTHER, label: 'Other' },
];
const PARTS = [
  { part: 'hours', label: 'Hours' },
  { part: 'minutes', label: 'Minutes' },
] as const;

const toParts = (length: number | null) => ({
  hours: length === null ? '' : String(Math.floor(length / 60)),
  minutes: length === null ? '' : String(length % 60),
});

export function DurationField({
  form: {
    draft: { durationMin },
    problems,
    change,
  },
}: StepProps) {
  const [typed, setTyped] = useState(
    USUAL.includes(durationMin ?? OTHER) ? null : toParts(durationMin),
  );

  function choose(length: number) {
    setTyped(length === OTHER ? toParts(durationMin) : null);
    if (length !== OTHER) change({ durationMin: length });
  }

  function type(parts: ReturnType<typeof toParts>) {
    const hours = wholeNumber(parts.hours || '0');
    const minutes = wholeNumber(parts.minutes || '0');
    setTyped(parts);
    change({ durationMin: hours === null || minutes === null ? null : hours * 60 + minutes });
  }

  return (
    <Field
      label="Lasts"
      error={
        durationMin === null ? 'Give the hours and minutes as whole numbers.' : problems.durationMin
      }
    >
      <ChipGroup
        label="Lasts"
        options={OPTIONS}
        selected={typed ? OTHER : durationMin}
        onPress={choose}
      />
      {typed && (
        <View style={styles.parts}>
          {PARTS.map(({ part, label }) => (
            <View key={part} style={styles.part}>
              <TextField
                label={label}
                inputMode="numeric"
                selectTextOnFocus
                value={typed[part]}
                onChangeText={(text) => type({ ...typed, [part]: text })}
              />
            </View>
          ))}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', gap: space.md },
  part: { flex: 1 },
});
