// The app's identity and settings for each build variant, taken from the environment.
import type { ExpoConfig } from 'expo/config';

const VARIANTS = [
  { key: 'development', name: 'Nearby Dev', id: 'app.nearby.meetup.dev' },
  { key: 'preview', name: 'Nearby Preview', id: 'app.nearby.meetup.preview' },
  { key: 'production', name: 'Nearby', id: 'app.nearby.meetup' },
];

const APP_VARIANT = process.env.APP_VARIANT ?? 'production';
const variant = VARIANTS.find(({ key }) => key === APP_VARIANT);
if (!variant) {
  throw new Error(`APP_VARIANT must be development, preview or production, not "${APP_VARIANT}".`);
}

const config: ExpoConfig = {
  name: variant.name,
  slug: 'nearby',
  scheme: 'nearby',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: variant.id },
  android: { package: variant.id },
  web: { output: 'single', name: 'Nearby' },
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: '/app' },
  plugins: [
    'expo-router',
    'expo-localization',
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo for your profile or for an activity that you host.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
  extra: {
    variant: variant.key,
    serverUrl: process.env.SERVER_URL,
    mapboxToken: process.env.MAPBOX_TOKEN,
    sentryDsn: process.env.SENTRY_DSN,
  },
};

export default config;
