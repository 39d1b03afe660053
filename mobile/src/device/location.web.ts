// The browser's position. expo-location's web side waits for ever, and accepts any old position.
import { MINUTE_MS } from '@nearby/core';
import type * as Phone from './location';
import { positionWaitMs, toFix } from './locationAnswers';

const PERMISSION_DENIED = 1;

const read = (options: PositionOptions) =>
  new Promise<GeolocationPosition | GeolocationPositionError>((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, options),
  );

const readLastKnown = () => read({ maximumAge: Infinity, timeout: 1 });

const isRefusal = (answer: object) => 'code' in answer && answer.code === PERMISSION_DENIED;

// Safari goes on reporting "prompt" after the person has allowed it.
let allowed = false;

export const locationPermission: typeof Phone.locationPermission = async () => {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state !== 'prompt') return state;
  return allowed ? 'granted' : 'undetermined';
};

/** A browser asks when a position is requested; the timeout starts after the answer. */
export const askForLocation: typeof Phone.askForLocation = async () => {
  allowed = !isRefusal(await readLastKnown());
  return allowed ? 'granted' : 'denied';
};

export const findPosition: typeof Phone.findPosition = async (options = {}) => {
  if ((await locationPermission()) !== 'granted') return { problem: 'denied' };
  const fresh = await read({
    enableHighAccuracy: options.precise,
    maximumAge: options.precise ? 0 : MINUTE_MS,
    timeout: positionWaitMs(options),
  });
  if ('coords' in fresh) return toFix(fresh, false);
  if (isRefusal(fresh)) return { problem: 'denied' };
  const earlier = await readLastKnown();
  return 'coords' in earlier ? toFix(earlier, true) : { problem: 'unavailable' };
};

/** A page cannot open the browser's settings. */
export const locationSettingsAction: typeof Phone.locationSettingsAction = () => undefined;
