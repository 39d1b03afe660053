// What the typed text leads to: a pasted point, the places found, or what to try instead.
import { formatPoint } from '@nearby/core';
import { Notice, Row, Text } from '@/components';
import { PlaceRow } from '@/components/PlaceRow';
import type { PlaceStepState } from './usePlaceStep';

export function SearchResults({
  place: { pasted, search, choose, pinPasted },
}: {
  place: PlaceStepState;
}) {
  if (pasted) {
    return (
      'point' in pasted && (
        <Row
          icon="pin"
          title="Put the pin here"
          subtitle={formatPoint(pasted.point)}
          onPress={pinPasted}
        />
      )
    );
  }
  const { places, searching, nothingFound, error, retry } = search;
  const unmatched = places[0]?.unmatched;

  return (
    <>
      {error && (
        <Notice tone="danger" message={error} action={{ label: 'Try again', onPress: retry }} />
      )}
      {unmatched && (
        <Notice
          message={`“${unmatched}” was not found. Choose where it is, then set the exact point.`}
        />
      )}
      {places.map((found) => (
        <PlaceRow
          key={`${found.placeName} ${found.lat} ${found.lon}`}
          place={found}
          onPress={() => choose(found)}
        />
      ))}
      {searching && places.length === 0 && <Text color="muted">Searching…</Text>}
      {nothingFound && (
        <Notice message="Nothing found. Add the town’s name, or paste coordinates or a map link." />
      )}
    </>
  );
}
