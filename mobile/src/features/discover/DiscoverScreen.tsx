// The Discover tab: what is on nearby or anywhere, as a list or a map.
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Header, IconButton, OfflineBanner, Screen, Segmented, toggled } from '@/components';
import { space } from '@/theme';
import { DiscoverList } from './DiscoverList';
import { DiscoverMap } from './DiscoverMap';
import { changeFilters, countFilters, useSearch } from './filters';
import { CATEGORY_OPTIONS, FilterSheet } from './FilterSheet';
import { LocationBanner } from './LocationBanner';
import { TownSheet } from './TownSheet';
import { useDiscover } from './useDiscover';

const SCOPES = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'global', label: 'Global' },
] as const;

export function DiscoverScreen() {
  const discover = useDiscover();
  const { scope, town, radiusKm, mapArea, filters } = discover;
  const { categories } = filters;
  const [onMap, setOnMap] = useState(false);
  const [sheet, setSheet] = useState<'filters' | 'town' | null>(null);
  const centre = mapArea ? 'this area' : (town?.name ?? 'you');

  function toggleMap() {
    discover.setMapArea(null);
    setOnMap(!onMap);
  }
  function openSheet(name: typeof sheet) {
    discover.setMapArea(null);
    setSheet(name);
  }
  function chooseScope(chosen: typeof scope) {
    discover.setMapArea(null);
    useSearch.setState({ scope: chosen });
    if (chosen === 'nearby' && discover.problem) setSheet('town');
  }

  const actions = (
    <>
      <IconButton icon="location-outline" label="Choose a town" onPress={() => openSheet('town')} />
      <IconButton
        icon={onMap ? 'list' : 'map-outline'}
        label={onMap ? 'Show list' : 'Show map'}
        onPress={toggleMap}
      />
      <IconButton
        icon="options-outline"
        label="Filters"
        badge={countFilters(filters)}
        onPress={() => openSheet('filters')}
      />
    </>
  );
  const header = (
    <Header
      title="Discover"
      subtitle={scope === 'global' ? 'Everywhere' : `Within ${radiusKm} km of ${centre}`}
      actions={actions}
    >
      <Segmented label="Where" options={SCOPES} value={scope} onChange={chooseScope} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipBar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          glass
          label="All"
          selected={categories.length === 0}
          onPress={() => changeFilters({ categories: [] })}
        />
        {CATEGORY_OPTIONS.map(({ value, ...chip }) => (
          <Chip
            glass
            key={value}
            {...chip}
            selected={categories.includes(value)}
            onPress={() => changeFilters({ categories: toggled(categories, value) })}
          />
        ))}
      </ScrollView>
    </Header>
  );

  return (
    <Screen header={header} scroll={false}>
      <OfflineBanner style={styles.banner} />
      <LocationBanner discover={discover} style={styles.banner} />
      {onMap ? <DiscoverMap discover={discover} /> : <DiscoverList discover={discover} />}
      <FilterSheet open={sheet === 'filters'} onClose={() => setSheet(null)} />
      <TownSheet open={sheet === 'town'} onClose={() => setSheet(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chipBar: { marginHorizontal: -space.gutter },
  chips: { paddingHorizontal: space.gutter, gap: space.sm },
  banner: { marginHorizontal: space.gutter, marginTop: space.lg },
});
