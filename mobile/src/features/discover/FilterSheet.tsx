// The filters. Changes are a draft until they are applied.
import { countOf, formatRadius } from '@nearby/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { Button, ChipGroup, Sheet, SwitchRow, Text, toggled } from '@/components';
import { countQuery } from '@/data/discover';
import { useSettled } from '@/data/useSettled';
import { useReader } from '@/device/clock';
import { changeFilters, NO_FILTERS, type Filters } from '@/store/searchChoices';
import { space } from '@/theme';
import { whenAsOf } from './days';
import { DayStrip } from './DayStrip';
import {
  CATEGORY_OPTIONS,
  JOINABLE_LABEL,
  ownGenderLabel,
  searchFor,
  SORT_OPTIONS,
} from './filters';
import { RadiusField } from './RadiusField';
import { TimesOfDay } from './TimesOfDay';
import type { Search } from './useSearch';

interface Props {
  open: boolean;
  search: Search;
  onClose: () => void;
}

function useApplyLabel(draft: Filters, search: Search, open: boolean) {
  const radiusKm = useSettled(draft.radiusKm);
  const online = useOnline();
  const { data } = useQuery({
    ...countQuery(searchFor({ ...draft, radiusKm }, search)),
    enabled: open && search.ready,
    placeholderData: keepPreviousData,
  });
  if (!data || !online) return 'Apply';
  if (data.hasMore) return `Apply · ${data.count.toLocaleString('en-US')}+ matches`;
  return `Apply · ${countOf(data.count, 'match', 'matches')}`;
}

export function FilterSheet({ open, search, onClose }: Props) {
  const { scope, chosen, today, gender } = search;
  const unit = useReader((reader) => reader.unit);
  const [changes, setChanges] = useState<Partial<Filters>>({});
  const [wasOpen, setWasOpen] = useState(open);
  if (open !== wasOpen) {
    setWasOpen(open);
    if (open) setChanges({});
  }
  const draft = { ...chosen, ...changes };
  const change = (more: Partial<Filters>) => setChanges((earlier) => ({ ...earlier, ...more }));
  const note = scope === 'global' ? 'Nearby only' : undefined;
  const applyLabel = useApplyLabel(draft, search, open);
  const ownGender = ownGenderLabel(gender);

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
      footer={<Button label={applyLabel} onPress={apply} />}
    >
      <Section title={`Within ${formatRadius(draft.radiusKm, unit)}`} note={note}>
        <RadiusField value={draft.radiusKm} onChange={(radiusKm) => change({ radiusKm })} />
      </Section>
      <Section title="When">
        <DayStrip
          today={today}
          value={whenAsOf(draft.when, today)}
          onChange={(when) => change({ when })}
        />
        <TimesOfDay value={draft.timesOfDay} onChange={change} />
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
      {ownGender && (
        <SwitchRow
          title={ownGender}
          subtitle="Activities limited to your gender"
          value={draft.ownGender}
          onChange={(isOn) => change({ ownGender: isOn })}
        />
      )}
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
