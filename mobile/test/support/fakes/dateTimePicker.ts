// The system's date and time picker: a dialog on Android, an inline view on iOS.
import { MINUTE_MS, offsetMinutes } from '@nearby/core';
import type { AndroidNativeProps } from '@react-native-community/datetimepicker';

const mockDialogs: AndroidNativeProps[] = [];

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: (dialog: AndroidNativeProps) => mockDialogs.push(dialog) },
}));

/** Every dialog that Android has opened. */
export const dialogs = mockDialogs;

/** The phone's zone. */
export const picking = { zone: 'UTC' };

const standardOffset = (year: number) =>
  Math.min(...[0, 6].map((month) => offsetMinutes(Date.UTC(year, month), picking.zone)));

/**
 * How far the picker's clock is ahead of UTC. Node's `Date` plays Hermes's, which applies today's
 * standard offset to every date. The picker uses that of the date, so it differs by any change.
 */
function offsetMs({ value, timeZoneName }: AndroidNativeProps) {
  if (timeZoneName) return offsetMinutes(value, timeZoneName) * MINUTE_MS;
  const change = standardOffset(value.getFullYear()) - standardOffset(new Date().getFullYear());
  return (change - value.getTimezoneOffset()) * MINUTE_MS;
}

/** What a person sees on the picker, as "YYYY-MM-DDTHH:mm". */
export const shownOn = (picker: AndroidNativeProps) =>
  new Date(picker.value.getTime() + offsetMs(picker)).toISOString().slice(0, 16);

/** What the picker reports once it is set to a date or a time. It keeps the other half. */
export function reportedFor(picker: AndroidNativeProps, value: string) {
  const [date, time] = shownOn(picker).split('T');
  const wallTime = picker.mode === 'date' ? `${value}T${time}` : `${date}T${value}`;
  return new Date(Date.parse(`${wallTime}Z`) - offsetMs(picker));
}

export function reset() {
  dialogs.splice(0);
  picking.zone = 'UTC';
}
