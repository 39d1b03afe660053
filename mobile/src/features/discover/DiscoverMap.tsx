// Every match as a pin. A tapped pin shows its card, and a pan offers to search there.
import { haversineKm, LIMITS, publicPoint, type Point } from '@nearby/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { hasCode } from '@/api/errors';
import { useScreenRefresh } from '@/api/useScreenRefresh';
import { Button } from '@/components';
import { ActivityCard, ActivityCardSkeleton } from '@/components/activity/ActivityCard';
import { isMapAvailable, PinsMap, type Area } from '@/components/map';
import { useActivity } from '@/data/activities';
import { activityKeys } from '@/data/activityKeys';
import { pinsQuery } from '@/data/discover';
import { useBackButton } from '@/device/backButton';
import { searchArea } from '@/store/searchChoices';
import { sizes, space } from '@/theme';
import { MapStatus, Pill } from './MapStatus';
import type { Discover } from './useDiscover';
import { useFrame } from './useFrame';

export function DiscoverMap({ discover, onClose }: { discover: Discover; onClose: () => void }) {
  const { search } = discover;
  const { name, device, params, ready } = search;
  const online = useOnline();
  const query = useQuery({
    ...pinsQuery(params),
    enabled: ready,
    placeholderData: keepPreviousData,
  });
  const answer = query.isPlaceholderData ? undefined : query.data;
  const pins = (online ? query.data : answer)?.items ?? discover.activities;
  useScreenRefresh(activityKeys.discover);

  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = pins?.find(({ id }) => id === selectedId);
  useBackButton(selected ? () => setSelectedId(null) : onClose);

  const [footHeight, setFootHeight] = useState(0);
  const [moved, setMoved] = useState<{ during: string; area: Area }>();
  const unsearched = moved?.during === name ? moved.area : undefined;
  const isTooWide = unsearched && unsearched.radiusKm > LIMITS.radiusKm.max;
  const holdsTheWorld = search.scope === 'global' && !answer?.hasMore;

  const area = useFrame(search, online ? answer?.items : pins, {
    isComplete: !!answer,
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
        {isTooWide && !holdsTheWorld && <Pill words="Zoom in to search here" />}
        {unsearched && !isTooWide && (
          <Button compact icon="search" label="Search this area" onPress={searchThere} />
        )}
      </View>
      <View
        style={styles.foot}
        onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height)}
      >
        {selected && <PinCard id={selected.id} origin={search.origin} />}
        {!selected && isMapAvailable && <MapStatus search={search} query={query} answer={answer} />}
      </View>
    </View>
  );
}

function PinCard({ id, origin }: { id: string; origin: Point | undefined }) {
  const { data, error, isFetching, refetch } = useActivity(id);
  const online = useOnline();
  if (hasCode(error, 'not_found')) return <Pill words="This activity is no longer available." />;
  if (data) {
    const distanceKm = origin && haversineKm(origin, publicPoint(data));
    return <ActivityCard compact activity={{ ...data, distanceKm }} />;
  }
  if (!online) return <Pill words="Offline. This one has not been loaded." />;
  if (!error || isFetching) return <ActivityCardSkeleton />;
  const retry = { label: 'Try again', onPress: () => void refetch() };
  return <Pill words="This one did not load." action={retry} />;
}

const overlay = { position: 'absolute', pointerEvents: 'box-none' } as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { ...overlay, top: space.md, left: 0, right: 0, alignItems: 'center', height: sizes.touch },
  foot: { ...overlay, left: 0, right: 0, bottom: 0, padding: space.lg, paddingTop: space.xs },
});
