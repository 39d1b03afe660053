// What shapes the list but does not show in the header, each as a chip that takes it off.
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components';
import { changeFilters, NO_FILTERS, searchArea } from '@/store/searchChoices';
import { space } from '@/theme';
import { JOINABLE_LABEL, ownGenderLabel, SORT_OPTIONS } from './filters';
import type { Search } from './useSearch';

export function ActiveFilters({ search: { filters, mapArea, gender } }: { search: Search }) {
  const labels = {
    sort: SORT_OPTIONS.find(({ value }) => value === filters.sort)?.label,
    joinable: JOINABLE_LABEL,
    ownGender: ownGenderLabel(gender),
  };
  const chips = (['sort', 'joinable', 'ownGender'] as const)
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
    marginBottom: space.xs,
  },
});
