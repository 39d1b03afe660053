// Discover's results: saved ones at once, then fresh ones for where the person is.
import { LIMITS, type Activity, type ClosestActivity, type Page } from '@nearby/core';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { useReader } from '@/device/clock';
import type { Area } from '@/device/map';
import { startRange, useSearch } from './filters';
import { useDevicePosition } from './useDevicePosition';

export const DISCOVER_KEY = ['activities', 'discover'];

const withinLimits = (km: number) =>
  Math.min(LIMITS.radiusKm.max, Math.max(LIMITS.radiusKm.min, Math.ceil(km)));

export function useDiscover() {
  const { scope: chosenScope, town, filters } = useSearch();
  const device = useDevicePosition();
  const [mapArea, setMapArea] = useState<Area | null>(null);
  const origin = mapArea?.center ?? town ?? device.position;
  const problem = chosenScope === 'nearby' && !origin ? device.problem : undefined;
  const scope = mapArea ? 'nearby' : problem ? 'global' : chosenScope;
  const radiusKm = withinLimits(mapArea?.radiusKm ?? filters.radiusKm);
  const search = {
    scope,
    radiusKm,
    sort: filters.sort,
    joinable: filters.joinable,
    category: filters.categories.join() || undefined,
    ...startRange(filters.when, useReader()),
  };
  const [lat, lon] = [origin?.lat, origin?.lon];
  const params = { ...search, lat, lon };

  // Keys are saved on the device, so the device's position stays out of this one.
  const list = useInfiniteQuery({
    queryKey: [...DISCOVER_KEY, search, town, mapArea],
    meta: { persist: !mapArea },
    enabled: scope === 'global' || origin !== undefined,
    initialPageParam: null as string | null,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Page<Activity>>('/activities', { params: { ...params, cursor }, signal }),
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
  useEffect(() => {
    if (lat === undefined) return;
    // A first load that began without the position would otherwise be kept.
    const lists = { queryKey: DISCOVER_KEY };
    void queryClient.cancelQueries(lists).then(() => queryClient.invalidateQueries(lists));
  }, [lat, lon]);

  const closest = useQuery({
    queryKey: ['closest', params],
    enabled: scope === 'nearby' && origin !== undefined && list.data?.length === 0,
    queryFn: ({ signal }) => api.get<ClosestActivity>('/activities/closest', { params, signal }),
  });

  return {
    list,
    scope,
    chosenScope,
    town,
    filters,
    origin,
    radiusKm,
    problem,
    mapArea,
    setMapArea,
    askForLocation: device.ask,
    closestKm: closest.data?.distanceKm ?? null,
    loadMore: () => void (list.hasNextPage && !list.isFetching && list.fetchNextPage()),
  };
}

export type Discover = ReturnType<typeof useDiscover>;
