// The results as pins. A tapped pin shows its card, and a pan offers to search there.
import { LIMITS } from '@nearby/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenRefresh } from '@/api/useScreenRefresh';
import { Button } from '@/components';
import { ActivityCard } from '@/components/activity/ActivityCard';
import { isMapAvailable, PinsMap, type Area } from '@/components/map';
import { activityKeys } from '@/data/activityKeys';
import { useBackButton } from '@/device/backButton';
import { useReader } from '@/device/clock';
import { sizes, space } from '@/theme';
import { MapStatus } from './MapStatus';
import { searchArea } from '@/store/searchChoices';
import type { Discover } from './useDiscover';
import { useFrame } from './useFrame';
import { asShown, useResults } from './useResults';

/** The map loads this many results by itself, and says so when there are more. */
const MOST_PINS = 3 * LIMITS.page.max;

export function DiscoverMap({ discover, onClose }: { discover: Discover; onClose: () => void }) {
  const { search } = discover;
  const { name, device } = search;
  const now = useReader((reader) => reader.now);
  const results = useResults(search, LIMITS.page.max, MOST_PINS);
  const pins = results.data ? asShown(results.data, search, now) : discover.activities;
  useScreenRefresh(activityKeys.discover);

  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = pins?.find(({ id }) => id === selectedId);
  useBackButton(selected ? () => setSelectedId(null) : onClose);

  const [footHeight, setFootHeight] = useState(0);
  const [moved, setMoved] = useState<{ during: string; area: Area }>();
  const unsearched = moved?.during === name ? moved.area : undefined;

  const isComplete = results.data && (!results.hasNextPage || results.data.length >= MOST_PINS);
  const area = useFrame(search, pins, {
    isComplete: !!isComplete,
    inUse: !!(unsearched || selected),
  });

  function searchThere() {
    setSelectedId(null);
    setMoved(undefined);
    if (unsearched) searchArea(unsearched);
  }

  return (
    <View style={styles.fill}>
      <PinsMap
        pins={pins ?? []}
        area={area}
        here={device.position}
        selectedId={selectedId}
        onSelect={setSelectedId}
        onMoved={(inView) => setMoved({ during: name, area: inView })}
        bottomInset={footHeight}
      />
      <View style={styles.top}>
        {unsearched && (
          <Button compact icon="search" label="Search this area" onPress={searchThere} />
        )}
      </View>
      <View
        style={styles.foot}
        onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height)}
      >
        {selected && <ActivityCard activity={selected} />}
        {!selected && isMapAvailable && (
          <MapStatus
            search={search}
            results={results}
            pinCount={isComplete ? pins?.length : undefined}
          />
        )}
      </View>
    </View>
  );
}

const overlay = { position: 'absolute', pointerEvents: 'box-none' } as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { ...overlay, top: space.md, left: 0, right: 0, alignItems: 'center', height: sizes.touch },
  foot: { ...overlay, left: 0, right: 0, bottom: 0, padding: space.lg, paddingTop: space.xs },
});
