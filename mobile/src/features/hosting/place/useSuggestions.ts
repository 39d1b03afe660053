// What the text in the search field leads to: a pasted point, places near and far, or itself.
import { cleanLine, LIMITS, pointOfShortCode, readPastedPoint } from '@nearby/core';
import type { PastedPin, Place, Point } from '@nearby/core';
import { usePlaceSearch } from '@/data/usePlaceSearch';

const MOST_ELSEWHERE = 3;
const NEEDS_TOWN = 'A short plus code needs its town, as in PV57+2G Lisbon.';

/** Search found only the town in which the words should be. */
const isOnlyTown = ({ kind, unmatched }: Place) => kind === 'town' && unmatched !== undefined;

/** The "Soho" or "Belém" of an address is far more often a quarter than a town abroad. */
const isAtHand = ({ isElsewhere, distanceKm = 0 }: Place) =>
  !isElsewhere && distanceKm <= LIMITS.radiusKm.default;

export function useSuggestions(text: string, near: Point | undefined) {
  const pasted = readPastedPoint(text) ?? { search: cleanLine(text) };
  const words = 'search' in pasted ? pasted.search : '';
  const code = 'shortCode' in pasted ? pasted : undefined;
  const search = usePlaceSearch(code?.town ?? words, { near, kind: code && 'town' });

  let pin: PastedPin | undefined = 'point' in pasted ? pasted : undefined;
  let problem = 'problem' in pasted ? pasted.problem : undefined;
  if (code && !search.searching && !search.error) {
    const town = code.town ? search.places[0] : near;
    const point = town && pointOfShortCode(code.shortCode, town);
    if (point) pin = { point, words: code.words };
    else problem = NEEDS_TOWN;
  }

  const places = words ? search.places : [];
  const here = places.filter(({ isElsewhere }) => !isElsewhere);
  const [best] = here;
  const town = places.filter(isOnlyTown).find(isAtHand);
  // Beside the host's own town, its namesakes would read as addresses that were found there.
  const elsewhere = places.filter((place) =>
    isOnlyTown(place) ? place !== town && !(town && near) : place.isElsewhere,
  );
  return {
    words,
    pin,
    problem,
    found: here.filter((place) => !isOnlyTown(place)),
    elsewhere: elsewhere.slice(0, MOST_ELSEWHERE),
    /** Never from the answer to an earlier text, which would lack the last letters. */
    inNamedTown: search.searching || town?.unmatched === words ? undefined : town,
    mayNameFarTown: elsewhere.some(isOnlyTown),
    leadsWithTyped: words !== '' && (!best || isOnlyTown(best)),
    error: search.error,
    retry: search.retry,
  };
}
