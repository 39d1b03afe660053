// The one point from which every screen measures distances, and Nearby searches.
import { haversineKm, LIMITS, type Point } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { useChoices } from '@/store/searchChoices';
import { metaQuery } from './meta';
import { useDevicePosition } from './useDevicePosition';

/** The chosen town, or a demo server's own unless the device is there anyway. */
function useTown(position: Point | undefined) {
  const around = useChoices((choices) => choices.around);
  const homeTown = useQuery(metaQuery).data?.homeTown;
  if (around) return around === 'device' ? undefined : around;
  const isThere = homeTown && position && haversineKm(homeTown, position) < LIMITS.radiusKm.min;
  return isThere ? undefined : homeTown;
}

export function useOrigin() {
  const device = useDevicePosition();
  const town = useTown(device.position);
  const mapArea = useChoices((choices) => choices.mapArea);
  const point: Point | undefined = mapArea?.center ?? town ?? device.position;
  return {
    point,
    /** Undefined for the device. */
    name: mapArea ? 'the map’s centre' : town?.name,
    town,
    device,
  };
}
