// Uses a date or time field as a person would, on either platform.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dialogs, reportedFor } from './fakes/dateTimePicker';

/** `value` is "YYYY-MM-DD" or "HH:mm"; null backs out. Resolves to the picker's props. */
export async function pick(label: string, value: string | null) {
  const field = await screen.findByRole('button', { name: new RegExp(`^${label}:`) });
  fireEvent.press(field);
  const picker = Platform.OS === 'android' ? dialogs.at(-1)! : screen.getByTestId(/-picker$/).props;

  if (value === null) {
    if (Platform.OS === 'android') act(() => picker.onDismiss?.());
    else fireEvent.press(field);
    return picker;
  }
  const picked = reportedFor(picker, value);
  if (picked < picker.minimumDate || picked > picker.maximumDate) {
    throw new Error(`The picker does not offer ${value}.`);
  }
  act(() => picker.onValueChange({ nativeEvent: { timestamp: picked.getTime() } }, picked));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return picker;
}
