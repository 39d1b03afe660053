// How choosing a place, moving its pin and a look-up's answer change a draft's meeting point.
import type { Place } from './contract/places';
import { roundPoint } from './coordinates';
import { haversineKm, type Point } from './distance';

export interface DraftPlace {
  point: Point | null;
  /** Null until the point has been looked up. */
  timezone: string | null;
  placeName: string;
  address: string;
  /** Set while the point is only the middle of a town or street, which is no meeting point. */
  middleOf: string | null;
  /** What the host typed is never replaced by a look-up. */
  typedName: boolean;
  typedAddress: boolean;
  /** While the pin stays in this circle, the chosen place's words still describe it. */
  namedWithin: (Point & { km: number }) | null;
}

export type ChosenPlace = Omit<Place, 'town'>;

const REACH_KM = { venue: 0.15, address: 0.05, street: 1, town: 30 };

export const NO_PLACE: DraftPlace = {
  point: null,
  timezone: null,
  placeName: '',
  address: '',
  middleOf: null,
  typedName: false,
  typedAddress: false,
  namedWithin: null,
};

/** Keeps the street or house number that the host typed and the index lacks. */
function nameOf({ kind, placeName, unmatched }: ChosenPlace) {
  if (!unmatched) return placeName;
  return kind === 'town' ? unmatched : `${placeName} ${unmatched}`;
}

export function placeChosen(place: ChosenPlace): DraftPlace {
  const { lat, lon, timezone, kind, unmatched } = place;
  const middleOf = kind === 'town' || kind === 'street' ? place.placeName : null;
  const found = { ...NO_PLACE, point: { lat, lon }, timezone, middleOf };
  // A town alone names no meeting point, so the words wait for the pin.
  if (kind === 'town' && !unmatched) return found;
  return {
    ...found,
    placeName: nameOf(place),
    address: place.address,
    namedWithin: { lat, lon, km: REACH_KM[kind] },
  };
}

export function pinMoved(draft: DraftPlace, to: Point): DraftPlace {
  const { typedName, typedAddress, namedWithin } = draft;
  const stillThere = namedWithin !== null && haversineKm(namedWithin, to) <= namedWithin.km;
  return {
    point: roundPoint(to),
    // Even a few metres can cross into another zone.
    timezone: null,
    placeName: typedName || stillThere ? draft.placeName : '',
    address: typedAddress || stillThere ? draft.address : '',
    middleOf: null,
    typedName,
    typedAddress,
    namedWithin: stillThere ? namedWithin : null,
  };
}

/** Fills only what is still open, and nothing if the host has since chosen another point. */
export function pinLookedUp(
  draft: DraftPlace,
  asked: Point,
  found: ChosenPlace,
): Partial<DraftPlace> {
  if (draft.timezone || draft.point?.lat !== asked.lat || draft.point.lon !== asked.lon) return {};
  return {
    timezone: found.timezone,
    placeName: draft.placeName || found.placeName,
    address: draft.address || found.address,
  };
}
