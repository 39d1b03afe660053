// The controller of the place step: every way of choosing a meeting point.
import { pinMoved, placeChosen, readPastedPoint, type ChosenPlace, type Point } from '@nearby/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlaceSearch } from '@/data/usePlaceSearch';
import { useRecentPlaces } from '../ownActivities';
import type { HostingForm } from '../useHostingForm';
import { useOwnPosition } from './useOwnPosition';

const ROUGH_FROM_M = 100;
const ROUGH_POSITION = 'Your position is only roughly known. Check the pin and the address.';
const VIEW_ONLY = 'That link marks no place, so the pin is in the middle of its map. Check it.';

export function usePlaceStep({ draft, change }: HostingForm) {
  const [text, setText] = useState('');
  const [caution, setCaution] = useState<string>();
  const recent = useRecentPlaces();
  const own = useOwnPosition(({ position, accuracyM, lastKnown }) =>
    movePin(position, lastKnown || (accuracyM ?? 0) > ROUGH_FROM_M ? ROUGH_POSITION : undefined),
  );
  const pasted = readPastedPoint(text);
  const near = own.position ?? draft.point ?? recent[0];
  const search = usePlaceSearch(pasted ? '' : text, { near });

  function finishChoice(warning?: string) {
    own.abandon();
    Keyboard.dismiss();
    setText('');
    setCaution(warning);
  }

  function movePin(point: Point, warning?: string) {
    finishChoice(warning);
    change((latest) => pinMoved(latest, point));
  }

  function choose(place: ChosenPlace) {
    finishChoice();
    change(placeChosen(place));
  }

  return {
    text,
    setText,
    pasted,
    // A distance from anywhere but the host would mislead.
    search: {
      ...search,
      places: own.position ? search.places : search.places.map(({ distanceKm, ...place }) => place),
    },
    recent,
    near,
    own,
    caution,
    choose,
    movePin,
    pinPasted() {
      if (pasted && 'point' in pasted)
        movePin(pasted.point, pasted.viewOnly ? VIEW_ONLY : undefined);
    },
  };
}

export type PlaceStepState = ReturnType<typeof usePlaceStep>;
