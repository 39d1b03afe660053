// How far a place is from the device. It never asks for permission, and is silent without it.
import { haversineKm, MINUTE_MS, type Point } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { findPosition } from '@/device/location';

export function useDistanceTo(place: Point) {
  const { data } = useQuery({
    queryKey: ['devicePosition'],
    queryFn: () => findPosition(),
    staleTime: (query) => (query.state.data && 'position' in query.state.data ? MINUTE_MS : 0),
    networkMode: 'always',
  });
  return data && 'position' in data ? haversineKm(data.position, place) : undefined;
}
