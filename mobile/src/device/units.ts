// Whether the device counts in kilometres or in miles.
import { deviceTimeZone, type DistanceUnit } from '@nearby/core';
import { getLocales } from 'expo-localization';

export function deviceUnit(): DistanceUnit {
  const { measurementSystem, regionCode } = getLocales()[0];
  if (measurementSystem) return measurementSystem === 'metric' ? 'km' : 'mi';
  // Browsers do not tell, and ask for American English all over the world, so the zone must agree.
  return regionCode === 'US' && deviceTimeZone().startsWith('America/') ? 'mi' : 'km';
}
