// Apple's privacy manifest. It says of the app what the server's page /privacy says to people.
import type { ConfigPlugin } from 'expo/config-plugins';

const KEPT_WITH_THE_ACCOUNT = [
  'PhoneNumber',
  'Name',
  'UserID',
  'DeviceID',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  // A meeting point can be the device's position.
  'PreciseLocation',
  // An alert's area and words.
  'CoarseLocation',
  'SearchHistory',
  // Birth date, gender and languages.
  'OtherDataTypes',
];

/** What the libraries' own manifests declare. Apple misses those of statically linked ones. */
const REASONS_FOR_APIS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const collected = (type: string, isLinked: boolean) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: isLinked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

const withPrivacyManifest: ConfigPlugin = (app) => ({
  ...app,
  ios: {
    ...app.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        ...KEPT_WITH_THE_ACCOUNT.map((type) => collected(type, true)),
        ...(app.extra?.sentryDsn ? [collected('CrashData', false)] : []),
      ],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_FOR_APIS).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
});

export default withPrivacyManifest;
