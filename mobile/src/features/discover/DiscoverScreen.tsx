// The Discover tab: what is on nearby or anywhere, as a list or a map.
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { OfflineBanner, Screen } from '@/components';
import { chooseScope, type Scope } from '@/store/searchChoices';
import { sizes } from '@/theme';
import { DiscoverHeader } from './DiscoverHeader';
import { DiscoverList } from './DiscoverList';
import { DiscoverMap } from './DiscoverMap';
import { FilterSheet } from './FilterSheet';
import { Folding, useFolding } from './Folding';
import { SearchControls } from './SearchControls';
import { TownSheet } from './TownSheet';
import { useDiscover } from './useDiscover';

export function DiscoverScreen() {
  const discover = useDiscover();
  const { search } = discover;
  const [onMap, setOnMap] = useState(false);
  const fold = useFolding(onMap ? 'map' : search.name);
  // All the controls and a pin's card would leave no map to see.
  const isCramped = useWindowDimensions().height < sizes.shortWindow && onMap;
  const [sheet, setSheet] = useState<'filters' | 'town' | null>(null);
  const chooseTown = () => setSheet('town');
  const close = () => setSheet(null);

  function changeScope(chosen: Scope) {
    if (chosen === 'global' || !search.problem) chooseScope(chosen);
    else if (search.problem === 'unasked' && !onMap) void search.device.ask();
    else chooseTown();
  }

  const header = (
    <DiscoverHeader
      search={search}
      onMap={onMap}
      onToggleMap={() => setOnMap(!onMap)}
      onFilters={() => setSheet('filters')}
      onChooseTown={chooseTown}
    />
  );
  return (
    <Screen header={header} scroll={false} contentStyle={styles.clipped}>
      <Folding fold={fold}>
        <SearchControls search={search} brief={isCramped} onScope={changeScope} />
      </Folding>
      {onMap ? (
        <View style={[styles.fill, { marginTop: fold.height }]}>
          <DiscoverMap discover={discover} onClose={() => setOnMap(false)} />
        </View>
      ) : (
        <>
          <DiscoverList
            key={search.name}
            discover={discover}
            fold={fold}
            onChooseTown={chooseTown}
          />
          {discover.activities && <OfflineBanner style={styles.banner} />}
        </>
      )}
      <FilterSheet open={sheet === 'filters'} search={search} onClose={close} />
      <TownSheet open={sheet === 'town'} search={search} onClose={close} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  fill: { flex: 1 },
  banner: { borderRadius: 0 },
});
