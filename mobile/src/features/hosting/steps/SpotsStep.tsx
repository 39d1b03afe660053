// The number of spots, counting the host: by stepper, preset or typing.
import { countOf, LIMITS } from '@nearby/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, Field, FieldError, Icon, IconButton, Text, TextField } from '@/components';
import { sizes, space, typography } from '@/theme';
import type { StepProps } from '../useHostingForm';
import { ApprovalSwitch } from './ApprovalSwitch';
import { wholeNumber } from './wholeNumber';

const PRESETS = [2, 4, 6, 10, 20, 50];
const FEW_SEATS = 12;

export const describeSpots = (spots: number) => `You + ${countOf(spots - 1, 'other')}`;

export function SpotsStep({ form }: StepProps) {
  const { draft, saved, problems, change, next } = form;
  const { spots } = draft;
  const [typed, setTyped] = useState<string>();
  const joined = saved?.joinedCount ?? 1;
  const [min, max] = [Math.max(LIMITS.spots.min, joined), LIMITS.spots.max];
  const count = spots ?? 0;

  function choose(wanted: number) {
    setTyped(undefined);
    change({ spots: Math.min(max, Math.max(min, wanted)) });
  }

  function type(text: string) {
    setTyped(text);
    change({ spots: wholeNumber(text) });
  }

  const stepper = { variant: 'tinted', haptic: true, style: styles.step } as const;
  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          {...stepper}
          icon="remove"
          label="Fewer spots"
          disabled={count <= min}
          onPress={() => choose(count - 1)}
        />
        <View style={styles.number}>
          <TextField
            label="Spots"
            hideLabel
            inputMode="numeric"
            selectTextOnFocus
            value={typed ?? String(spots ?? '')}
            onChangeText={type}
            onSubmitEditing={next}
            style={styles.digits}
          />
        </View>
        <IconButton
          {...stepper}
          icon="add"
          label="More spots"
          disabled={count >= max}
          onPress={() => choose(count + 1)}
        />
      </View>
      <View style={styles.summary}>
        {problems.spots ? (
          <FieldError message={problems.spots} />
        ) : (
          <Text variant="cardTitle" color="brand" aria-live="polite">
            {describeSpots(count)}
          </Text>
        )}
      </View>
      <Field
        label="Usual sizes"
        hint={
          joined > 1
            ? `${joined} of the spots are taken, counting you.`
            : `${min} to ${max} spots, counting you.`
        }
      >
        <ChipGroup
          label="Usual sizes"
          options={PRESETS.map((value) => ({ value, label: String(value), disabled: value < min }))}
          selected={spots}
          onPress={choose}
        />
      </Field>
      {!problems.spots && (
        <View style={styles.seats}>
          {Array.from({ length: count }, (_, seat) => (
            <Icon
              key={seat}
              name={seat < joined ? 'person-circle' : 'person-circle-outline'}
              size={count <= FEW_SEATS ? 46 : 30}
              color={seat < joined ? 'brand' : 'outline'}
            />
          ))}
        </View>
      )}
      <ApprovalSwitch form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    marginTop: space.lg,
  },
  step: { width: sizes.control, height: sizes.control },
  number: { width: 120 },
  digits: { ...typography.display, minHeight: 72, textAlign: 'center' },
  summary: { minHeight: sizes.touch, alignItems: 'center' },
  seats: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
});
