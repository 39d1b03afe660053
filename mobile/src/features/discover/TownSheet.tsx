// Chooses what Nearby is measured from: a town, or the device.
import { useState } from 'react';
import { Icon, Notice, Row, Sheet, Spinner, Text, TextField } from '@/components';
import { PlaceCredits } from '@/components/PlaceCredits';
import { PlaceRow } from '@/components/PlaceRow';
import { usePlaceSearch } from '@/data/usePlaceSearch';
import { locationSettingsAction } from '@/device/location';
import { LOCATION_PROBLEMS } from '@/device/locationAnswers';
import { WHY_LOCATION } from './LocationCard';
import { lookAround, type Town } from '@/store/searchChoices';
import type { Search } from './useSearch';

interface Props {
  open: boolean;
  search: Search;
  onClose: () => void;
}

export function TownSheet({ open, search, onClose }: Props) {
  const { town, centre, mapArea, device } = search;
  const { position, problem } = device;
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const found = usePlaceSearch(typed, { kind: 'town', near: position });
  const tick = <Icon name="checkmark-circle" size={22} color="success" />;

  function close() {
    setTyped('');
    setRefused(false);
    onClose();
  }
  function choose(around: Town | 'device') {
    lookAround(around);
    close();
  }
  /** Without a position the town stays, and so does the sheet, which says why. */
  async function chooseDevice() {
    if (position ?? (await device.ask())) choose('device');
    else setRefused(true);
  }

  return (
    <Sheet
      tall
      open={open}
      onClose={close}
      title="Look around"
      pinned={
        <TextField
          label="Town"
          icon="search"
          placeholder="Any town in the world"
          autoCorrect={false}
          returnKeyType="search"
          // No `value`: it would cross the sheet's portal a render late, and undo the keystroke.
          onChangeText={setTyped}
        />
      }
    >
      {!typed && (
        <Row
          icon="locate"
          title="Use my location"
          aria-label="Use my location"
          subtitle={problem && problem !== 'unasked' ? LOCATION_PROBLEMS[problem] : WHY_LOCATION}
          trailing={centre && !town && !mapArea ? tick : null}
          onPress={() => void chooseDevice()}
        />
      )}
      {!typed && refused && problem && problem !== 'unasked' && (
        <Notice
          tone="warning"
          message={
            town
              ? `Without your position, Nearby stays around ${town.name}.`
              : 'Without your position, Nearby needs a town.'
          }
          action={locationSettingsAction(problem)}
        />
      )}
      {!typed && town && <Row icon="business" title={town.name} trailing={tick} />}
      {found.places.map((place) => {
        const { placeName: name, address, lat, lon, timezone } = place;
        return (
          <PlaceRow
            key={`${address} ${lat} ${lon}`}
            place={place}
            onPress={() => choose({ name, lat, lon, timezone })}
          />
        );
      })}
      {found.searching && found.places.length === 0 && <Spinner />}
      {found.nothingFound && <Text color="muted">No town has that name. Check the spelling.</Text>}
      {found.error && (
        <Notice
          tone="warning"
          message={found.error}
          action={{ label: 'Try again', onPress: found.retry }}
        />
      )}
      {found.places.length > 0 && <PlaceCredits />}
    </Sheet>
  );
}
