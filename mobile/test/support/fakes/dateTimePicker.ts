// The system's date and time picker: a dialog on Android, an inline view on iOS.
import type { AndroidNativeProps } from '@react-native-community/datetimepicker';

const mockDialogs: AndroidNativeProps[] = [];

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: (dialog: AndroidNativeProps) => mockDialogs.push(dialog) },
}));

/** Every dialog that Android has opened. */
export const dialogs = mockDialogs;

export const reset = () => dialogs.splice(0);
