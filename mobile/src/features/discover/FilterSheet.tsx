// The filters. Changes are a draft until they are applied.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ChipGroup, Sheet, SwitchRow, Text, toggled } from '@/components';
import { space } from '@/theme';
import {
  CATEGORY_OPTIONS,
  JOINABLE_LABEL,
  NO_FILTERS,
  SORT_OPTIONS,
  WHEN_OPTIONS,
  type Filters,
  type Scope,
} from './filters';
import { RadiusField } from './RadiusField';
import { changeFilters, useChoices } from '@/store/searchChoices';

interface Props {
  open: boolean;
  scope: Scope;
  onClose: () => void;
}

export function FilterSheet({ open, scope, onClose }: Props) {
  const applied = useChoices((choices) => choices.filters);
  const [changes, setChanges] = useState<Partial<Filters>>({});
  const [wasOpen, setWasOpen] = useState(open);
  if (open !== wasOpen) {
    setWasOpen(open);
    if (open) setChanges({});
  }
  const draft = { ...applied, ...changes };
  const change = (more: Partial<Filters>) => setChanges((earlier) => ({ ...earlier, ...more }));
  const note = scope === 'global' ? 'Nearby only' : undefined;

  function apply() {
    changeFilters(changes);
    onClose();
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Filters"
      action={<Button compact variant="plain" label="Reset" onPress={() => change(NO_FILTERS)} />}
      footer={<Button label="Apply" onPress={apply} />}
    >
      <Section title={`Within ${draft.radiusKm} km`} note={note}>
        <RadiusField value={draft.radiusKm} onChange={(radiusKm) => change({ radiusKm })} />
      </Section>
      <Section title="When">
        <ChipGroup
          label="When"
          options={WHEN_OPTIONS}
          selected={draft.when}
          onPress={(when) => change({ when })}
        />
      </Section>
      <Section title="Order" note={note}>
        <ChipGroup
          label="Order"
          options={SORT_OPTIONS}
          selected={draft.sort}
          onPress={(sort) => change({ sort })}
        />
      </Section>
      <SwitchRow
        title={JOINABLE_LABEL}
        subtitle="Hides what is full or not open to you"
        value={draft.joinable}
        onChange={(joinable) => change({ joinable })}
      />
      <Section title="Categories">
        <ChipGroup
          label="Categories"
          options={CATEGORY_OPTIONS}
          selected={draft.categories}
          onPress={(category) => change({ categories: toggled(draft.categories, category) })}
        />
      </Section>
    </Sheet>
  );
}

function Section({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        {note && <Text variant="caption">{note}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
