// The one point from which every screen measures distances, and Nearby searches.
import { haversineKm, LIMITS, type Point } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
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

/** Further than this, what a list holds is no longer what is near. */
const HOLDS_WITHIN_KM = 2;

const useHeld = create<{ position?: Point }>(() => ({}));

/** Until it is given undefined, short moves are ignored: a new search would lose a reader's place. */
export const holdPosition = (position: Point | undefined) =>
  useHeld.setState((held) => (!held.position === !position ? held : { position }));

export function useOrigin() {
  const device = useDevicePosition();
  const held = useHeld().position;
  const isHeld = held && device.position && haversineKm(held, device.position) < HOLDS_WITHIN_KM;
  const position = isHeld ? held : device.position;
  const town = useTown(position);
  const mapArea = useChoices((choices) => choices.mapArea);
  const point: Point | undefined = mapArea?.center ?? town ?? position;
  return {
    point,
    /** Undefined for the device. */
    name: mapArea ? 'the map’s centre' : town?.name,
    town,
    device,
  };
}
