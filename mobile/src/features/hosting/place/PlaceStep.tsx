// Where people meet: a search that also takes what maps apps share, a map, and the words for it.
import { pinOf, strayedKm } from '@nearby/core';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton, Notice, Row, Text, TextField } from '@/components';
import { isMapAvailable, mapHasStreets, MovablePinMap } from '@/components/map';
import { PlaceCredits } from '@/components/PlaceCredits';
import { PlaceRow } from '@/components/PlaceRow';
import { space, useTheme } from '@/theme';
import { ApprovalSwitch } from '../steps/ApprovalSwitch';
import type { StepProps } from '../useHostingForm';
import { GuestsOnlySwitch, PublicWordsNotice } from './GuestsOnly';
import { LookUpFailure } from './PlacePreview';
import { PlaceWords, StrayedPinQuestion } from './PlaceWords';
import { Elsewhere, Suggestions } from './Suggestions';
import { usePlaceStep, type PlaceProps } from './usePlaceStep';

const WORLD = { center: { lat: 25, lon: 0 }, radiusKm: 12_000 };
/** Without streets, only the names of the quarters around tell where the map is. */
const NEIGHBOURHOOD_KM = mapHasStreets ? 1.5 : 6;
const HOW_TO_PIN = mapHasStreets
  ? 'Tap the map where you meet.'
  : 'Use your location when you are there, or paste the spot from a maps app.';

export function PlaceStep({ form }: StepProps) {
  const { draft, errors } = form;
  const place = usePlaceStep(form);
  const { text, suggestions } = place;
  const pin = pinOf(draft);
  const searching = text.trim() !== '';
  const awaitsPin = !pin && Boolean(draft.middleOf ?? draft.placeName) && !searching;
  const hasOwnNotice = awaitsPin || strayedKm(draft) !== null;
  const mapLeads = pin ? !searching : mapHasStreets && !searching;
  const centre = draft.point ?? place.near;

  return (
    <>
      <TextField
        label="Search for a place"
        hideLabel
        icon="search"
        placeholder="Place, address or map link"
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={place.setText}
        onSubmitEditing={() => suggestions.pin && place.pinPasted(suggestions.pin)}
        error={suggestions.problem ?? (hasOwnNotice ? undefined : errors.lat)}
        trailing={
          searching && (
            <IconButton
              icon="close-circle"
              label="Clear search"
              variant="plain"
              onPress={() => place.setText('')}
              style={styles.clear}
            />
          )
        }
      />
      <Suggestions place={place} />
      {awaitsPin && (
        <Notice
          tone={errors.lat ? 'danger' : 'warning'}
          icon="pin"
          title={draft.middleOf ? `Where exactly in ${draft.middleOf}?` : 'Where exactly?'}
          message={`${draft.placeName && `“${draft.placeName}” needs its pin. `}${HOW_TO_PIN}`}
        />
      )}
      {!pin && !awaitsPin && !searching && <RecentPlaces place={place} />}
      {!mapLeads && <WaysToPin place={place} />}
      <Elsewhere place={place} />
      {place.caution && <Notice tone="warning" message={place.caution} />}
      <LookUpFailure form={form} />
      <StrayedPinQuestion form={form} />
      {isMapAvailable && (
        <MovablePinMap
          pin={pin}
          area={centre ? { center: centre, radiusKm: NEIGHBOURHOOD_KM } : WORLD}
          category={draft.category ?? undefined}
          onMove={place.movePin}
          style={styles.map}
        />
      )}
      {isMapAvailable && !(awaitsPin && mapHasStreets) && (
        <Text variant="caption">Tap the map to {pin ? 'move' : 'place'} the pin.</Text>
      )}
      {pin && <PlaceWords form={form} />}
      <GuestsOnlySwitch form={form} />
      {form.draft.placeVisibility === 'guests' && <ApprovalSwitch form={form} />}
      <PublicWordsNotice form={form} />
      {mapLeads && <WaysToPin place={place} />}
      <PlaceCredits />
    </>
  );
}

function RecentPlaces({ place }: PlaceProps) {
  return place.recent.map((activity) => (
    <PlaceRow
      key={activity.id}
      place={{ placeName: activity.placeName, address: activity.address, kind: 'venue' }}
      icon="time"
      onPress={() => place.chooseRecent(activity)}
    />
  ));
}

function WaysToPin({ place: { own, paste } }: PlaceProps) {
  const { colors } = useTheme();
  return (
    <>
      <Row
        icon="locate"
        title="I am there now"
        subtitle={own.locating ? 'Finding you…' : 'Use my location for the pin'}
        aria-label="I am there now"
        trailing={own.locating ? <ActivityIndicator aria-hidden color={colors.brand} /> : undefined}
        onPress={own.locate}
      />
      {own.failure && <Notice tone="warning" {...own.failure} />}
      <Row
        icon="link"
        title="Paste from a maps app"
        subtitle="A link, coordinates or a plus code"
        aria-label="Paste from a maps app"
        onPress={paste}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 190 },
  clear: { marginRight: -space.md },
});
