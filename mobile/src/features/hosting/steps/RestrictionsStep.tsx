// Optional limits on who can join, summed up in a sentence.
import {
  AGE_GROUP_LABELS,
  AGE_GROUPS,
  describeRestrictions,
  GENDER_LABELS,
  RESTRICTABLE_GENDERS,
} from '@nearby/core';
import { ChipGroup, Field, LanguagePicker, Notice, toggled } from '@/components';
import type { StepProps } from '../useHostingForm';

const AGES = AGE_GROUPS.map((value) => ({ value, label: AGE_GROUP_LABELS[value] }));
const GENDERS = RESTRICTABLE_GENDERS.map((value) => ({ value, label: GENDER_LABELS[value] }));

/** In the order of the chips, however they were tapped, so that the sentence reads naturally. */
function toggledIn<Value>(all: readonly Value[], chosen: readonly Value[], value: Value) {
  return all.filter((other) => toggled(chosen, value).includes(other));
}

export function RestrictionsStep({ form: { draft, problems, change, saved } }: StepProps) {
  const { ageGroups, genders, languages } = draft;
  return (
    <>
      <Notice
        tone="success"
        icon="people"
        title={describeRestrictions(draft)}
        message={
          saved && saved.joinedCount > 1
            ? 'People who have joined keep their spots.'
            : 'Limits are optional.'
        }
      />
      <Field label="Age groups" error={problems.ageGroups}>
        <ChipGroup
          label="Age groups"
          options={AGES}
          selected={ageGroups}
          onPress={(group) => change({ ageGroups: toggledIn(AGE_GROUPS, ageGroups, group) })}
        />
      </Field>
      <Field
        label="Genders"
        error={problems.genders}
        hint="Any gender limit excludes people who chose “prefer not to say”."
      >
        <ChipGroup
          label="Genders"
          options={GENDERS}
          selected={genders}
          onPress={(gender) =>
            change({ genders: toggledIn(RESTRICTABLE_GENDERS, genders, gender) })
          }
        />
      </Field>
      <LanguagePicker
        label="Languages"
        hint="Guests need to speak one of those you choose."
        error={problems.languages}
        value={languages}
        onChange={(codes) => change({ languages: codes })}
      />
    </>
  );
}
