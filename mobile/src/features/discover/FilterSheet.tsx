// The filters. Changes are a draft until they are applied.
import { CATEGORIES, CATEGORY_LABELS, LIMITS } from '@nearby/core';
import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { Button, Chip, ChipGroup, Sheet, Text, toggled } from '@/components';
import { categoryLooks, colors, sizes } from '@/theme';
import { changeFilters, NO_FILTERS, useSearch, type Filters } from './filters';

export const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
  icon: categoryLooks[value].icon,
}));

const WHEN_OPTIONS = [
  { value: 'any', label: 'Any time' },
  { value: 'today', label: 'Today' },
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'weekend', label: 'This weekend' },
] as const;

const SORT_OPTIONS = [
  { value: 'soonest', label: 'Soonest' },
  { value: 'nearest', label: 'Nearest' },
] as const;

export function FilterSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const applied = useSearch((search) => search.filters);
  const [changes, setChanges] = useState<Partial<Filters>>({});
  const draft = { ...applied, ...changes };
  const change = (more: Partial<Filters>) => setChanges((earlier) => ({ ...earlier, ...more }));
  function close() {
    setChanges({});
    onClose();
  }
  function apply() {
    changeFilters(changes);
    close();
  }

  return (
    <Sheet
      open={open}
      onClose={close}
      title="Filters"
      action={<Button compact variant="plain" label="Reset" onPress={() => change(NO_FILTERS)} />}
      footer={<Button label="Apply" onPress={apply} />}
    >
      <Text variant="strong">Within {draft.radiusKm} km</Text>
      <Slider
        accessibilityLabel="Radius in kilometres"
        minimumValue={LIMITS.radiusKm.min}
        maximumValue={LIMITS.radiusKm.max}
        step={5}
        value={draft.radiusKm}
        onValueChange={(radiusKm) => change({ radiusKm })}
        minimumTrackTintColor={colors.crimson}
        thumbTintColor={colors.crimson}
        style={{ height: sizes.touch }}
      />
      <Text variant="strong">When</Text>
      <ChipGroup
        label="When"
        options={WHEN_OPTIONS}
        selected={draft.when}
        onPress={(when) => change({ when })}
      />
      <Text variant="strong">Order of Nearby</Text>
      <ChipGroup
        label="Order"
        options={SORT_OPTIONS}
        selected={draft.sort}
        onPress={(sort) => change({ sort })}
      />
      <Chip
        label="Only ones I can join"
        selected={draft.joinable}
        onPress={() => change({ joinable: !draft.joinable })}
      />
      <Text variant="strong">Categories</Text>
      <ChipGroup
        label="Categories"
        options={CATEGORY_OPTIONS}
        selected={draft.categories}
        onPress={(category) => change({ categories: toggled(draft.categories, category) })}
      />
    </Sheet>
  );
}
