// The device's position. Only `askForLocation` ever shows the system's question.
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import {
  positionWaitMs,
  toFix,
  type LocationPermission,
  type LocationProblem,
  type PositionAnswer,
  type PositionOptions,
} from './locationAnswers';

let askedSinceLaunch = false;

export async function locationPermission(): Promise<LocationPermission> {
  const { status } = await Location.getForegroundPermissionsAsync();
  // Android reports a lapsed "Only this time" just like a refusal. Only asking tells them apart.
  const mayHaveLapsed = status === 'denied' && Platform.OS === 'android' && !askedSinceLaunch;
  return mayHaveLapsed ? 'undetermined' : status;
}

export async function askForLocation(): Promise<LocationPermission> {
  askedSinceLaunch = true;
  return (await Location.requestForegroundPermissionsAsync()).status;
}

/** The library has no timeout, and indoors a position may never come. */
function freshReading(options: PositionOptions) {
  return new Promise<Location.LocationObject | null>((resolve) => {
    const timer = setTimeout(resolve, positionWaitMs(options), null);
    Location.getCurrentPositionAsync({
      accuracy: options.precise ? Location.Accuracy.High : Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export async function findPosition(options: PositionOptions = {}): Promise<PositionAnswer> {
  // Checked first, because iOS reports the permission as denied while location is off.
  if (!(await Location.hasServicesEnabledAsync())) return { problem: 'off' };
  if ((await locationPermission()) !== 'granted') return { problem: 'denied' };

  const fresh = await freshReading(options);
  const reading = fresh ?? (await Location.getLastKnownPositionAsync().catch(() => null));
  return reading ? toFix(reading, !fresh) : { problem: 'unavailable' };
}

/** A button that opens the settings in which the problem can be mended, if there are any. */
export function locationSettingsAction(problem: LocationProblem) {
  if (problem === 'unavailable') return undefined;
  const open = () =>
    problem === 'off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  return { label: 'Open Settings', onPress: () => void open() };
}
