// Discover's header: where the search is, the map and filter buttons, the scope and the categories.
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Header, Icon, IconButton, Segmented, Text, Touchable } from '@/components';
import { placeAtQuery } from '@/data/places';
import { sizes, space } from '@/theme';
import { CategoryBar } from './CategoryBar';
import { countFilters, type Scope } from './filters';
import { chooseScope } from '@/store/searchChoices';
import type { Search } from './useSearch';

const SCOPES = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'global', label: 'Global' },
] as const;

const LINE_HEIGHT = 18;

interface Props {
  search: Search;
  onMap: boolean;
  onToggleMap: () => void;
  onFilters: () => void;
  onChooseTown: () => void;
}

function useWhereWords({ scope, radiusKm, centre, town, mapArea }: Search) {
  const { data: place } = useQuery(placeAtQuery(town ? undefined : centre));
  if (scope === 'global') return 'Everywhere';
  const name = town?.name ?? place?.town ?? (mapArea ? 'the map’s centre' : 'you');
  return `Within ${radiusKm} km of ${name}`;
}

export function DiscoverHeader({ search, onMap, onToggleMap, onFilters, onChooseTown }: Props) {
  const { scope, filters, problem, device } = search;
  const where = useWhereWords(search);
  const count = countFilters(filters);
  // The full header and a pin's card would leave no map to see.
  const isCramped = useWindowDimensions().height < sizes.shortWindow && onMap;

  function changeScope(chosen: Scope) {
    if (chosen === 'global' || !problem) chooseScope(chosen);
    else if (problem === 'unasked' && !onMap) device.ask();
    else onChooseTown();
  }

  const subtitle = (
    <Touchable aria-label={`${where}. Choose a town`} onPress={onChooseTown} style={styles.where}>
      <Icon name={scope === 'global' ? 'earth' : 'location'} size={13} color="white" />
      <Text variant="chip" color="white" numberOfLines={2} style={styles.words}>
        {where}
      </Text>
      <Icon name="chevron-down" size={13} color="white" />
    </Touchable>
  );
  const actions = (
    <>
      <IconButton
        icon={onMap ? 'list' : 'map-outline'}
        label={onMap ? 'Show list' : 'Show map'}
        onPress={onToggleMap}
      />
      <IconButton
        icon="options-outline"
        label={count ? `Filters, ${count} on` : 'Filters'}
        badge={count}
        onPress={onFilters}
      />
    </>
  );
  return (
    <Header title="Discover" subtitle={subtitle} actions={actions}>
      {!isCramped && (
        <>
          <Segmented label="Where" options={SCOPES} value={scope} onChange={changeScope} />
          <CategoryBar selected={filters.categories} />
        </>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  // The target reaches up over the title, so that one line of text is tall enough for a thumb.
  where: {
    marginTop: LINE_HEIGHT - sizes.touch,
    paddingTop: sizes.touch - LINE_HEIGHT,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  words: { flexShrink: 1 },
});
