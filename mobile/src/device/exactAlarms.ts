// Android's leave to ring on time. expo-notifications uses it when it has it, but cannot report it.
import { Linking, Platform } from 'react-native';

const ANDROID_14 = 34;

/** Earlier versions grant it at installation. */
export const mustAllowExactAlarms = () =>
  Platform.OS === 'android' && Platform.Version >= ANDROID_14;

export const openExactAlarmSettings = () =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
