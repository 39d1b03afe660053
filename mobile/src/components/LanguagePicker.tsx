// Chooses languages: the device's and common ones as chips, every other one through a search.
import { isLanguageCode, languageName, LANGUAGES } from '@nearby/core';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { Button } from './Button';
import { ChipGroup, toggled } from './ChipGroup';
import { Field, type FieldProps } from './Field';
import { SearchSheet } from './SearchSheet';

const COMMON = ['en', 'es', 'fr', 'de', 'pt', 'zh', 'ar', 'hi'];

const CHOICES = LANGUAGES.map(({ code, name, ownName }) => ({
  value: code,
  title: name,
  subtitle: ownName === name ? undefined : ownName,
}));

const deviceLanguages = () =>
  getLocales()
    .map((locale) => locale.languageCode ?? '')
    .filter(isLanguageCode);

interface Props extends FieldProps {
  value: readonly string[];
  onChange: (codes: string[]) => void;
}

export function LanguagePicker({ value, onChange, ...field }: Props) {
  const [searching, setSearching] = useState(false);
  const offered = [...new Set([...deviceLanguages(), ...COMMON, ...value])];

  return (
    <Field {...field}>
      <ChipGroup
        label={field.label}
        options={offered.map((code) => ({ value: code, label: languageName(code) }))}
        selected={value}
        onPress={(code) => onChange(toggled(value, code))}
      />
      <Button
        label="Find another language"
        icon="search"
        variant="tinted"
        compact
        onPress={() => setSearching(true)}
      />
      <SearchSheet
        open={searching}
        onClose={() => setSearching(false)}
        title="Add a language"
        searchLabel="Search languages"
        choices={CHOICES}
        selected={value}
        onPick={(code) => onChange([...new Set([...value, code])])}
      />
    </Field>
  );
}
