// The Discover tab: what is on nearby or anywhere, as a list or a map.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { OfflineBanner, Screen } from '@/components';
import { space } from '@/theme';
import { DiscoverHeader } from './DiscoverHeader';
import { DiscoverList } from './DiscoverList';
import { DiscoverMap } from './DiscoverMap';
import { FilterSheet } from './FilterSheet';
import { TownSheet } from './TownSheet';
import { useDiscover } from './useDiscover';

export function DiscoverScreen() {
  const discover = useDiscover();
  const { search } = discover;
  const [onMap, setOnMap] = useState(false);
  const [sheet, setSheet] = useState<'filters' | 'town' | null>(null);
  const chooseTown = () => setSheet('town');
  const close = () => setSheet(null);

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
    <Screen header={header} scroll={false}>
      {onMap ? (
        <DiscoverMap discover={discover} onClose={() => setOnMap(false)} />
      ) : (
        <>
          {discover.activities && <OfflineBanner style={styles.banner} />}
          <DiscoverList key={search.name} discover={discover} onChooseTown={chooseTown} />
        </>
      )}
      <FilterSheet open={sheet === 'filters'} scope={search.scope} onClose={close} />
      <TownSheet open={sheet === 'town'} search={search} onClose={close} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.gutter, marginTop: space.lg, marginBottom: space.xs },
});
