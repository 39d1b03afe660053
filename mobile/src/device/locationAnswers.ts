// What asking for the device's position can answer, on a phone and in a browser alike.
import type { Point } from '@nearby/core';

export type LocationPermission = 'granted' | 'undetermined' | 'denied';

export const LOCATION_PROBLEMS = {
  denied: 'Nearby is not allowed to use your location.',
  off: 'Location is switched off on this device.',
  unavailable: 'Your position could not be found.',
};
export type LocationProblem = keyof typeof LOCATION_PROBLEMS;

export interface Fix {
  position: Point;
  accuracyM: number | null;
  /** No new position came in time, so this is an earlier one. */
  lastKnown: boolean;
}

export type PositionAnswer = Fix | { problem: LocationProblem };

export interface PositionOptions {
  /** Uses GPS, for a meeting point. It takes longer than finding the neighbourhood. */
  precise?: boolean;
}

export const positionWaitMs = ({ precise }: PositionOptions) => (precise ? 8000 : 4000);

interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number | null };
}

export const toFix = ({ coords }: Reading, lastKnown: boolean): Fix => ({
  position: { lat: coords.latitude, lon: coords.longitude },
  accuracyM: coords.accuracy,
  lastKnown,
});
