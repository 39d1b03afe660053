// The profile's fields, for setup and for the edit screen.
import { GENDER_LABELS, GENDERS, LIMITS } from '@nearby/core';
import { ChipGroup, Field, LanguagePicker, PhotoField, TextField } from '@/components';
import { DateTimeField } from '@/components/DateTimeField';
import type { ProfileForm } from './useProfileForm';

interface Props {
  form: ProfileForm;
}

const GENDER_OPTIONS = GENDERS.map((value) => ({ value, label: GENDER_LABELS[value] }));

export function NameField({ form }: Props) {
  return (
    <TextField
      label="Display name"
      hint="A first name is enough."
      limit={LIMITS.displayName.max}
      error={form.errors.displayName}
      autoCapitalize="words"
      autoComplete="given-name"
      value={form.draft.displayName}
      onChangeText={(name) => form.change('displayName', name)}
    />
  );
}

export function BirthDateField({ form }: Props) {
  const yearsAgo = (years: number) => `${Number(form.today.slice(0, 4)) - years}-01-01`;
  return (
    <DateTimeField
      mode="date"
      label="Birth date"
      hint={`Nearby is for people aged ${LIMITS.adultAge} or over. Others see only your age group.`}
      error={form.errors.birthDate}
      yearFirst
      min={yearsAgo(LIMITS.oldestAge)}
      max={form.today}
      openAt={yearsAgo(25)}
      value={form.draft.birthDate}
      onChange={(date) => form.change('birthDate', date)}
    />
  );
}

export function GenderField({ form }: Props) {
  const hint =
    form.draft.gender === 'prefer_not_to_say'
      ? 'With this choice you cannot join activities that are limited by gender.'
      : 'Not shown on your profile. Some hosts limit their activity by gender.';
  return (
    <Field label="Gender" hint={hint} error={form.errors.gender}>
      <ChipGroup
        label="Gender"
        options={GENDER_OPTIONS}
        selected={form.draft.gender}
        onPress={(gender) => form.change('gender', gender)}
      />
    </Field>
  );
}

export function LanguagesField({ form }: Props) {
  return (
    <LanguagePicker
      label="Languages"
      hint="Choose all that you can chat in."
      error={form.errors.languages}
      value={form.draft.languages}
      onChange={(codes) => form.change('languages', codes)}
    />
  );
}

export function ProfilePhotoField({ form }: Props) {
  return (
    <Field label="Photo (optional)" error={form.errors.photoUrl}>
      <PhotoField round photo={form.photo} />
    </Field>
  );
}
