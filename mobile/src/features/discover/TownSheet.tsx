// Chooses what Nearby is measured from: a town, or the device.
import { useState } from 'react';
import { Notice, Row, Sheet, TextField } from '@/components';
import { PlaceCredits } from '@/features/places/PlaceCredits';
import { PlaceRow } from '@/features/places/PlaceRow';
import { usePlaceSearch } from '@/features/places/usePlaceSearch';
import { useSearch } from './filters';

export function TownSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const [typed, setTyped] = useState('');
  const { places, nothingFound, error } = usePlaceSearch(typed, { kind: 'town' });
  function choose(town: ReturnType<typeof useSearch.getState>['town']) {
    useSearch.setState({ town, scope: 'nearby' });
    onClose();
  }

  return (
    <Sheet
      tall
      open={open}
      onClose={onClose}
      title="Look around"
      pinned={
        <TextField label="Town" icon="search" value={typed} onChangeText={setTyped} error={error} />
      }
    >
      <Row icon="locate" title="Use my location" onPress={() => choose(null)} />
      {places.map((place) => (
        <PlaceRow
          key={`${place.address} ${place.lat} ${place.lon}`}
          place={place}
          onPress={() => choose({ name: place.placeName, lat: place.lat, lon: place.lon })}
        />
      ))}
      {nothingFound && <Notice message="No town has that name. Check the spelling." />}
      <PlaceCredits />
    </Sheet>
  );
}
