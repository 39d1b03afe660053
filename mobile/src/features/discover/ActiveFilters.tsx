// What shapes the list but does not show in the header, each as a chip that takes it off.
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components';
import { space } from '@/theme';
import { JOINABLE_LABEL, NO_FILTERS, SORT_OPTIONS, WHEN_OPTIONS } from './filters';
import { changeFilters, searchArea } from '@/store/searchChoices';
import type { Search } from './useSearch';

export function ActiveFilters({ search: { filters, mapArea } }: { search: Search }) {
  const labels = {
    when: WHEN_OPTIONS.find(({ value }) => value === filters.when)?.label,
    sort: SORT_OPTIONS.find(({ value }) => value === filters.sort)?.label,
    joinable: JOINABLE_LABEL,
  };
  const chips = (['when', 'sort', 'joinable'] as const)
    .filter((name) => filters[name] !== NO_FILTERS[name])
    .map((name) => ({
      label: labels[name] ?? '',
      onPress: () => changeFilters({ [name]: NO_FILTERS[name] }),
    }));
  if (mapArea) chips.unshift({ label: 'Map area', onPress: () => searchArea(null) });
  if (chips.length === 0) return null;

  return (
    <View style={styles.chips}>
      {chips.map((chip) => (
        <Chip key={chip.label} icon="close" aria-label={`Remove filter: ${chip.label}`} {...chip} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    marginTop: -space.xs,
    marginBottom: space.sm,
  },
});
