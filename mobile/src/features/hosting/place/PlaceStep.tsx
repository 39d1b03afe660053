// Where people meet: a search that also takes coordinates and map links, a map, and the words for it.
import { formatPoint } from '@nearby/core';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { IconButton, Notice, Row, Text, TextField } from '@/components';
import { isMapAvailable, MovablePinMap } from '@/components/map';
import { PlaceCredits } from '@/components/PlaceCredits';
import { PlaceRow } from '@/components/PlaceRow';
import { space, useTheme } from '@/theme';
import type { StepProps } from '../useHostingForm';
import { SearchResults } from './SearchResults';
import { usePlaceStep } from './usePlaceStep';

const WORLD = { center: { lat: 25, lon: 0 }, radiusKm: 12_000 };
const NEIGHBOURHOOD_KM = 3;
const HOW_TO_PIN = isMapAvailable
  ? 'Tap the map where you meet.'
  : 'Use your location there, or paste its coordinates or a map link above.';

export function PlaceStep({ form }: StepProps) {
  const { colors } = useTheme();
  const { draft, errors, lookUp } = form;
  const { point, middleOf } = draft;
  const place = usePlaceStep(form);
  const { text, pasted, own, near, recent } = place;
  const searching = text.trim() !== '';
  // The request for the exact point has a notice of its own, which a search hides.
  const pointError = middleOf && !searching ? undefined : errors.lat;
  const centre = point ?? near;
  const spinner = <ActivityIndicator aria-hidden color={colors.brand} />;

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
        onSubmitEditing={place.pinPasted}
        error={pasted && 'problem' in pasted ? pasted.problem : pointError}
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
      {searching && <SearchResults place={place} />}
      {/* Hidden, not removed, so that the map need not load again after each search. */}
      <View
        aria-hidden={searching}
        collapsable={false}
        style={[styles.group, searching && styles.hidden]}
      >
        <Row
          icon="locate"
          title="Use my location"
          subtitle={
            own.locating ? 'Finding you…' : point ? undefined : 'Puts the pin where you are now'
          }
          aria-label="Use my location"
          trailing={own.locating ? spinner : null}
          onPress={own.locate}
        />
        {own.failure && <Notice tone="warning" {...own.failure} />}
        {!point &&
          recent.map((other, index) => (
            <PlaceRow key={index} place={other} icon="time" onPress={() => place.choose(other)} />
          ))}
        {middleOf && (
          <Notice
            tone={errors.lat ? 'danger' : 'warning'}
            icon="pin"
            title={`Where exactly in ${middleOf}?`}
            message={HOW_TO_PIN}
          />
        )}
        {place.caution && <Notice tone="warning" message={place.caution} />}
        {lookUp.failure && (
          <Notice
            tone="danger"
            message={lookUp.failure}
            action={{ label: 'Try again', onPress: lookUp.retry }}
          />
        )}
        {isMapAvailable && (
          <MovablePinMap
            pin={middleOf ? null : point}
            area={centre ? { center: centre, radiusKm: NEIGHBOURHOOD_KM } : WORLD}
            category={draft.category ?? undefined}
            onMove={place.movePin}
            style={styles.map}
          />
        )}
        {!middleOf && (
          <Text variant="caption">
            {!point &&
              (isMapAvailable
                ? 'Or tap the map to place the pin.'
                : 'You can also paste coordinates or a map link.')}
            {point &&
              `Pin at ${formatPoint(point)}.${isMapAvailable ? ' Tap the map to move it.' : ''}`}
          </Text>
        )}
        {point && !middleOf && <PlaceWords form={form} />}
      </View>
      <PlaceCredits />
    </>
  );
}

function PlaceWords({ form: { draft, errors, lookUp, change } }: StepProps) {
  const placeholder = lookUp.busy ? 'Looking it up…' : undefined;
  return (
    <>
      <TextField
        label="Name of the meeting point"
        placeholder={placeholder ?? 'e.g. By the fountain'}
        value={draft.placeName}
        onChangeText={(placeName) => change({ placeName, typedName: placeName !== '' })}
        hint={
          draft.typedName || draft.namedWithin
            ? undefined
            : 'Change it to what guests should look for.'
        }
        error={errors.placeName}
      />
      <TextField
        label="Address"
        placeholder={placeholder}
        value={draft.address}
        onChangeText={(address) => change({ address, typedAddress: address !== '' })}
        error={errors.address}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
  // iOS destroys what is not displayed, and the map that it makes anew reports no camera events.
  hidden: Platform.OS === 'web' ? { display: 'none' } : { height: 0, overflow: 'hidden' },
  map: { height: 230 },
  clear: { marginRight: -space.md },
});
