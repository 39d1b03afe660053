// The controller of the place step: every way of choosing a meeting point.
import {
  cleanLine,
  hasOwnWords,
  pinMoved,
  pinnedAtHost,
  placeChosen,
  placeOf,
  placePasted,
  placeTyped,
  readPastedPoint,
  type Activity,
  type DraftPlace,
  type PastedPin,
  type Place,
  type Point,
} from '@nearby/core';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useOrigin } from '@/data/useOrigin';
import type { Fix } from '@/device/locationAnswers';
import { useRecentPlaces } from '../ownActivities';
import type { HostingForm } from '../useHostingForm';
import { useOwnPosition } from './useOwnPosition';
import { useSuggestions } from './useSuggestions';

const ROUGH_FROM_M = 100;
const ROUGH_POSITION = 'Your position is only roughly known. Check the pin and the address.';
const VIEW_ONLY = 'That link marks no place, so the pin is in the middle of its map. Check it.';
const NOTHING_COPIED =
  'Nothing to paste. In your maps app, open the place and choose Share, then Copy. You can also paste into the search field.';

export function usePlaceStep({ draft, change }: HostingForm) {
  const [text, setText] = useState('');
  const [caution, setCaution] = useState<string>();
  const recent = useRecentPlaces();
  const own = useOwnPosition(useLatestCallback(pinAtHost));
  const { town } = useOrigin();
  const near: Point | undefined = town ?? own.position ?? draft.point ?? recent[0];
  const suggestions = useSuggestions(text, near);
  const { words, inNamedTown } = suggestions;

  function choose(choice: (latest: DraftPlace) => DraftPlace, warning?: string) {
    own.abandon();
    Keyboard.dismiss();
    setText('');
    setCaution(warning);
    change(choice);
  }

  const asTyped = (latest: DraftPlace) =>
    inNamedTown ? placeChosen(inNamedTown, words, latest) : placeTyped(latest, words);

  /** Words that found nothing go with a pin that is set while they stand in the field. */
  const withTyped = (latest: DraftPlace) =>
    suggestions.leadsWithTyped && !hasOwnWords(latest) ? asTyped(latest) : latest;

  function pinAtHost({ position, accuracyM, lastKnown }: Fix) {
    const isRough = lastKnown || (accuracyM ?? 0) > ROUGH_FROM_M;
    choose(
      (latest) => pinnedAtHost(withTyped(latest), position),
      isRough ? ROUGH_POSITION : undefined,
    );
  }

  const pinPasted = ({ point, viewOnly, name, words = name }: PastedPin) =>
    choose(
      (latest) => placePasted(withTyped(latest), point, words),
      viewOnly ? VIEW_ONLY : undefined,
    );

  async function paste() {
    // A browser throws when the person refuses, where a phone answers with no text.
    const copied = await getStringAsync().catch(() => '');
    const pasted = readPastedPoint(copied);
    if (pasted && 'point' in pasted) return pinPasted(pasted);
    // Neither of these may cost the words that stand in the field.
    if (pasted && 'problem' in pasted) return setCaution(pasted.problem);
    if (pasted && 'shortCode' in pasted) change(withTyped);
    const line =
      pasted && 'search' in pasted
        ? pasted.search
        : cleanLine(copied.trim().replace(/\s*\n\s*/g, ', '));
    setCaution(line ? undefined : NOTHING_COPIED);
    if (line) setText(line);
  }

  return {
    text,
    setText,
    suggestions,
    recent,
    near,
    own,
    caution,
    pinPasted,
    paste: () => void paste(),
    chooseTyped: () => choose(asTyped),
    chooseFound: (place: Place) => choose((latest) => placeChosen(place, words, latest)),
    chooseRecent: (activity: Activity) => choose((latest) => placeOf(activity, latest)),
    movePin: (point: Point) => choose((latest) => pinMoved(withTyped(latest), point)),
  };
}

export type PlaceStepState = ReturnType<typeof usePlaceStep>;

export interface PlaceProps {
  place: PlaceStepState;
}
