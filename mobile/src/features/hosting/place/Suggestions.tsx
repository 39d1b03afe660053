// The rows under the search field.
import {
  afterName,
  foundWords,
  joinAddress,
  typedWords,
  type PastedPin,
  type Place,
} from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { useOnline } from '@/api/connection';
import { Notice, Row, Text } from '@/components';
import { PlaceRow } from '@/components/PlaceRow';
import { placeAtQuery } from '@/data/places';
import type { PlaceProps } from './usePlaceStep';

export function Suggestions({ place }: PlaceProps) {
  const { words, pin, found, leadsWithTyped, error, retry } = place.suggestions;
  const online = useOnline();
  return (
    <>
      {pin && <PastedRow pin={pin} onPress={() => place.pinPasted(pin)} />}
      {!leadsWithTyped && <FoundRows place={place} places={found} />}
      {words !== '' && <TypedRow place={place} />}
      {leadsWithTyped && <FoundRows place={place} places={found} />}
      {error && online && (
        <Notice tone="danger" message={error} action={{ label: 'Try again', onPress: retry }} />
      )}
      {error && !online && <Text variant="caption">Search works again when you are online.</Text>}
    </>
  );
}

export function Elsewhere({ place }: PlaceProps) {
  const { elsewhere } = place.suggestions;
  if (elsewhere.length === 0) return null;
  return (
    <>
      <Text role="heading" variant="label" color="muted">
        Elsewhere
      </Text>
      <FoundRows place={place} places={elsewhere} />
    </>
  );
}

/** Each shows the words that choosing it would give. */
function FoundRows({ place, places }: PlaceProps & { places: Place[] }) {
  return places.map((found) => (
    <PlaceRow
      key={`${found.placeName} ${found.lat} ${found.lon}`}
      place={{
        ...found,
        ...(found.unmatched && foundWords(found, place.suggestions.words)),
        // A distance from anywhere but the host would mislead.
        distanceKm: place.near === place.own.position ? found.distanceKm : undefined,
      }}
      onPress={() => place.chooseFound(found)}
    />
  ));
}

function TypedRow({ place: { suggestions, near, chooseTyped } }: PlaceProps) {
  const { words, inNamedTown, mayNameFarTown } = suggestions;
  const ownTown = useQuery(placeAtQuery(near)).data?.town ?? '';
  const { placeName, address } = inNamedTown
    ? foundWords(inNamedTown, words)
    : typedWords(words, mayNameFarTown ? '' : ownTown);
  const rest = afterName(placeName, address);
  return (
    <Row
      haptic
      icon="pin"
      title={`Use “${placeName}”`}
      subtitle={`${rest && `${rest}. `}Next, set its pin.`}
      onPress={chooseTyped}
    />
  );
}

/** It names where the point lies, so that a wrong link shows before it is taken. */
function PastedRow({ pin, onPress }: { pin: PastedPin; onPress: () => void }) {
  const there = useQuery(placeAtQuery(pin.point)).data;
  const subtitle = joinAddress(pin.name, there?.address);
  return <Row haptic icon="pin" title="Put the pin here" subtitle={subtitle} onPress={onPress} />;
}
