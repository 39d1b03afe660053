// The results as pins. A tapped pin shows its card.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components';
import { areaAround, PinsMap, type Area } from '@/device/map';
import { ActivityCard } from '@/features/activity/ActivityCard';
import { space } from '@/theme';
import type { Discover } from './useDiscover';

const WORLD: Area = { center: { lat: 20, lon: 0 }, radiusKm: 8000 };

export function DiscoverMap({ discover }: { discover: Discover }) {
  const { list, scope, origin, radiusKm, mapArea } = discover;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [moved, setMoved] = useState<Area | null>(null);
  const pins = list.data ?? [];
  const selected = pins.find(({ id }) => id === selectedId);
  const around = scope === 'nearby' && origin ? { center: origin, radiusKm } : areaAround(pins);
  function searchHere() {
    discover.setMapArea(moved);
    setMoved(null);
  }

  return (
    <>
      <View style={styles.map}>
        <PinsMap
          pins={pins}
          area={mapArea ?? around ?? WORLD}
          selectedId={selectedId}
          onSelect={setSelectedId}
          onMoved={setMoved}
        />
        <View style={styles.top}>
          {moved && <Button compact label="Search this area" onPress={searchHere} />}
          {!moved && list.hasNextPage && (
            <Button compact label="Show more" onPress={discover.loadMore} />
          )}
        </View>
      </View>
      {selected && (
        <View style={styles.card}>
          <ActivityCard activity={selected} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  top: { position: 'absolute', top: space.lg, alignSelf: 'center' },
  card: { padding: space.lg },
});
