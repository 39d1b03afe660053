// How choosing a place, moving its pin and a look-up's answer change a draft's meeting point.
import { addressParts, joinAddress } from './address';
import type { Activity } from './contract/activities';
import type { Place } from './contract/places';
import { roundPoint } from './coordinates';
import { haversineKm, type Point } from './distance';
import { foundWords, typedWords, type PlaceWords } from './placeWords';

export interface DraftPlace extends Pick<Activity, 'placeName' | 'address' | 'placeVisibility'> {
  point: Point | null;
  /** Null until the point has been looked up. */
  timezone: string | null;
  /** Set while the point is only the middle of a town or street, which is no meeting point. */
  middleOf: string | null;
  /** The host's own words are never replaced by a look-up. */
  typedName: boolean;
  typedAddress: boolean;
  /** The typed address names no town, so it gets the pin's. */
  lacksTown: boolean;
  /** While the pin stays in this circle, the words still describe it. */
  namedWithin: (Point & { km: number }) | null;
  /** The host set `placeVisibility`, so no look-up changes it. */
  choseVisibility: boolean;
}

export type ChosenPlace = Omit<Place, 'town'> & Partial<Pick<Place, 'town'>>;

const REACH_KM = { venue: 0.15, address: 0.05, street: 1, town: 15, ownWords: 0.25 };

export const NO_PLACE: DraftPlace = {
  point: null,
  timezone: null,
  placeName: '',
  address: '',
  placeVisibility: 'public',
  middleOf: null,
  typedName: false,
  typedAddress: false,
  lacksTown: false,
  namedWithin: null,
  choseVisibility: false,
};

const circle = ({ lat, lon }: Point, km: number) => ({ lat, lon, km });

export const pinOf = ({ point, middleOf }: DraftPlace) => (middleOf ? null : point);

export const hasOwnWords = ({ typedName, typedAddress }: DraftPlace) => typedName || typedAddress;

/** A new place gets its own default, except that what the host made private stays so. */
function named(draft: DraftPlace, { isHome, ...words }: PlaceWords): DraftPlace {
  const choseVisibility = draft.choseVisibility && draft.placeVisibility === 'guests';
  const placeVisibility = isHome || choseVisibility ? 'guests' : 'public';
  return { ...NO_PLACE, ...words, placeVisibility, choseVisibility };
}

/** A result of searching for `typed`. */
export function placeChosen(place: ChosenPlace, typed = '', draft = NO_PLACE): DraftPlace {
  const { lat, lon, timezone, kind, unmatched } = place;
  const middleOf = kind === 'town' || kind === 'street' ? place.placeName : null;
  const where = { point: { lat, lon }, timezone, middleOf };
  // A town alone names no meeting point. It moves the map, and the words wait for the pin.
  if (kind === 'town' && !unmatched) {
    const moved = pinMoved(draft, place);
    return { ...moved, ...where, namedWithin: (pinOf(draft) ? moved : draft).namedWithin };
  }
  const words = foundWords(place, typed);
  return {
    ...named(draft, words),
    ...where,
    typedName: words.placeName !== place.placeName,
    typedAddress: words.address !== place.address,
    namedWithin: circle(place, REACH_KM[kind]),
  };
}

/** Words that still need their pin. */
export function placeTyped(draft: DraftPlace, typed: string): DraftPlace {
  const own = { typedName: true, typedAddress: true, lacksTown: true };
  return { ...named(draft, typedWords(typed)), ...own };
}

/** A point, with the words that came with it. A name alone leaves the address to the look-up. */
export function placePasted(draft: DraftPlace, point: Point, pasted = ''): DraftPlace {
  const moved = pinMoved(draft, point);
  if (!pasted || (hasOwnWords(draft) && strayedKm(moved) === null)) return moved;
  const place = placeTyped(draft, pasted);
  const isOnlyName = place.address === place.placeName && !/\d/.test(pasted);
  const open = isOnlyName && { address: '', typedAddress: false };
  return pinMoved({ ...place, lacksTown: addressParts(place.address).length < 2, ...open }, point);
}

/** For Edit, Host again and recent places: all of a published activity's words are the host's. */
export function placeOf(activity: Activity, draft = NO_PLACE): DraftPlace {
  const { placeName, address, lat, lon, timezone } = activity;
  const place = named(draft, { placeName, address, isHome: activity.placeVisibility === 'guests' });
  return {
    ...place,
    point: { lat, lon },
    timezone,
    typedName: true,
    typedAddress: address !== '',
    choseVisibility: place.placeVisibility === 'guests',
  };
}

export function pinMoved(draft: DraftPlace, to: Point): DraftPlace {
  const { typedName, typedAddress } = draft;
  const [lastPin, isOwn] = [pinOf(draft), hasOwnWords(draft)];
  const within = draft.namedWithin ?? (isOwn && lastPin ? circle(lastPin, 0) : null);
  const stillThere = within !== null && haversineKm(within, to) <= within.km;
  // A first pin is often rough, and is then nudged. After it, the words no longer cover the town.
  const settles = !lastPin && (within ? stillThere : isOwn);
  return {
    ...draft,
    point: roundPoint(to),
    // Even a few metres can cross into another zone.
    timezone: null,
    placeName: typedName || stillThere ? draft.placeName : '',
    address: typedAddress || stillThere ? draft.address : '',
    middleOf: null,
    namedWithin: settles ? circle(to, REACH_KM.street) : stillThere || isOwn ? within : null,
  };
}

/** Where someone stands is taken for their home, until a look-up finds a venue there. */
export const pinnedAtHost = (draft: DraftPlace, position: Point): DraftPlace => ({
  ...pinMoved(draft, position),
  placeVisibility: draft.choseVisibility ? draft.placeVisibility : 'guests',
});

/** How far the pin has left the host's own words behind. Null while they still describe it. */
export function strayedKm(draft: DraftPlace) {
  const [pin, { namedWithin }] = [pinOf(draft), draft];
  if (!pin || !namedWithin || !hasOwnWords(draft)) return null;
  const km = haversineKm(namedWithin, pin);
  return km > Math.max(namedWithin.km, REACH_KM.ownWords) ? km : null;
}

/** The host's answers when the pin has strayed. */
export const wordsKept = ({ point }: DraftPlace): Partial<DraftPlace> => ({
  namedWithin: point && circle(point, REACH_KM.ownWords),
});

export function wordsDropped({ point, placeVisibility, choseVisibility }: DraftPlace): DraftPlace {
  return { ...NO_PLACE, point, placeVisibility, choseVisibility };
}

const privateIfHome = ({ choseVisibility }: DraftPlace, typed: string) =>
  !choseVisibility && typedWords(typed).isHome && ({ placeVisibility: 'guests' } as const);

/** Rewriting the address answers that question too, as does the name when it alone was typed. */
export function addressTyped(draft: DraftPlace, address: string): Partial<DraftPlace> {
  const answer = strayedKm(draft) !== null && wordsKept(draft);
  const hasName = draft.typedName || draft.namedWithin !== null;
  const privacy = privateIfHome(draft, hasName ? `${draft.placeName}, ${address}` : address);
  return { address, typedAddress: address !== '', lacksTown: false, ...answer, ...privacy };
}

export function nameTyped(draft: DraftPlace, placeName: string): Partial<DraftPlace> {
  const answer = strayedKm(draft) !== null && !draft.typedAddress && wordsKept(draft);
  return { placeName, typedName: placeName !== '', ...answer, ...privateIfHome(draft, placeName) };
}

const VISIBILITY_AT = { address: 'guests', venue: 'public', street: null, town: null } as const;

/** Fills only what is still open, and nothing if the host has since chosen another point. */
export function pinLookedUp(
  draft: DraftPlace,
  asked: Point,
  found: ChosenPlace,
): Partial<DraftPlace> {
  if (draft.timezone || draft.point?.lat !== asked.lat || draft.point.lon !== asked.lon) return {};
  const placeName = draft.placeName || found.placeName;
  const address = draft.address || found.address;
  const town = draft.lacksTown && found.town && [found.town, addressParts(found.address).at(-1)];
  // A venue under the pin says nothing about a flat above it that the host has named.
  const isWhatWasFound = found.kind === 'venue' ? placeName === found.placeName : !draft.address;
  const decides = isWhatWasFound && !draft.choseVisibility;
  return {
    timezone: found.timezone,
    placeName,
    address: town ? joinAddress(address, ...town) : address,
    lacksTown: false,
    placeVisibility: (decides && VISIBILITY_AT[found.kind]) || draft.placeVisibility,
  };
}
