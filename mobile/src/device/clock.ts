// The device's present moment, zone, clock style and unit, as core's formatters take them.
import { dateIn, deviceTimeZone, type DistanceUnit, type Reader } from '@nearby/core';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { deviceUnit } from './units';

const TICK_MS = 20_000;

export const currentReader = (): Reader & { now: number; unit: DistanceUnit } => ({
  now: Date.now(),
  timeZone: deviceTimeZone(),
  unit: deviceUnit(),
  // Browsers do not tell the setting, so there the language decides.
  uses24Hours:
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
});

/** Stays current while a screen is open, unlike a `Date.now()` that the compiler would memoise. */
export const useReader = create(currentReader);

/** The device's calendar date, "YYYY-MM-DD". */
export const useToday = () => useReader(({ now, timeZone }) => dateIn(now, timeZone));

export function watchClock() {
  const tick = () => useReader.setState(currentReader());
  const timer = setInterval(tick, TICK_MS);
  const appState = AppState.addEventListener('change', tick);
  tick();
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}
