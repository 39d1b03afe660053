// The app's identity, permissions and settings for each build variant, taken from the environment.
import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  WarningAggregator,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const VARIANTS = [
  { key: 'development', name: 'Nearby Dev', id: 'app.nearby.meetup.dev' },
  { key: 'preview', name: 'Nearby Preview', id: 'app.nearby.meetup.preview' },
  { key: 'production', name: 'Nearby', id: 'app.nearby.meetup' },
];

// Expo reads this file without a bundler, so it cannot import the palette.
const BRAND = '#b1123c';
const DARK_BRAND = '#7d0d2b';

const setting = (name: string) => process.env[name]?.trim() || undefined;

const APP_VARIANT = setting('APP_VARIANT') ?? 'production';
const variant = VARIANTS.find(({ key }) => key === APP_VARIANT);
if (!variant) {
  throw new Error(`APP_VARIANT must be development, preview or production, not "${APP_VARIANT}".`);
}
const isDevelopment = variant.key === 'development';

const serverUrl = setting('SERVER_URL');
if (serverUrl && !/^https?:\/\/[^\s/]\S*$/i.test(serverUrl)) {
  throw new Error(`SERVER_URL must start with https:// or http://, unlike "${serverUrl}".`);
}

const mapboxToken = setting('MAPBOX_TOKEN');
if (mapboxToken && !mapboxToken.startsWith('pk.')) {
  throw new Error('MAPBOX_TOKEN must be a public token (pk.…): anyone can read it in the app.');
}

/** Checked for phones only, since the web build talks to the server that serves it. */
function checkServerUrl(platform: 'ios' | 'android') {
  if (isDevelopment) return;
  if (!serverUrl) {
    WarningAggregator.addWarningForPlatform(platform, 'SERVER_URL', 'Unset: no server is reached.');
  } else if (/^http:/i.test(serverUrl)) {
    throw new Error('SERVER_URL must use https, unless APP_VARIANT is development.');
  }
}

const withPlainHttpOnIos: ConfigPlugin = (app) =>
  withInfoPlist(app, (mod) => {
    checkServerUrl('ios');
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: isDevelopment,
    };
    // The development launcher adds these two to every variant.
    if (!isDevelopment) {
      delete mod.modResults.NSLocalNetworkUsageDescription;
      delete mod.modResults.NSBonjourServices;
    }
    return mod;
  });

const withPlainHttpOnAndroid: ConfigPlugin = (app) =>
  withAndroidManifest(app, (mod) => {
    checkServerUrl('android');
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = isDevelopment ? 'true' : 'false';
    return mod;
  });

/** The app speaks English. Android would mirror it on a phone that is set to Arabic or Hebrew. */
const withoutMirroring: ConfigPlugin = (app) =>
  withAndroidManifest(app, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });

/** Our notifications are all local, and Apple's push entitlement needs a paid account. */
const withoutRemotePush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const config: ExpoConfig = {
  name: variant.name,
  slug: 'nearby',
  scheme: 'nearby',
  version: '0.1.0',
  orientation: 'portrait',
  // Android follows this only with expo-system-ui installed.
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: variant.id,
    infoPlist: { NSLocalNetworkUsageDescription: 'Reach the Nearby server on your computer.' },
  },
  android: {
    package: variant.id,
    adaptiveIcon: {
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-foreground.png',
      backgroundImage: './assets/android-background.png',
    },
    // Libraries and Expo's template ask for these. The system's photo picker needs none.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', name: 'Nearby', favicon: './assets/favicon.png', themeColor: BRAND },
  experiments: { reactCompiler: true, baseUrl: '/app' },
  plugins: [
    // Without the scene life cycle, a build from Xcode 27 does not launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-localization',
    'expo-background-task',
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: BRAND,
        dark: { image: './assets/splash.png', backgroundColor: DARK_BRAND },
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Find activities near you. Your position is never stored.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Add activities to your calendar, and update them when plans change.',
        remindersPermission: false,
      },
    ],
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
    serverUrl,
    mapboxToken,
    sentryDsn: setting('SENTRY_DSN'),
  },
};

// Plugins that are added first have the last word.
export default withoutRemotePush(
  withPlainHttpOnIos(withPlainHttpOnAndroid(withoutMirroring(config))),
);
