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
  { key: 'development', name: 'Nearby Dev', idSuffix: '.dev' },
  { key: 'preview', name: 'Nearby Preview', idSuffix: '.preview' },
  { key: 'production', name: 'Nearby', idSuffix: '' },
];

// Expo reads this file without a bundler, so it cannot import the palette.
const BRAND = '#b1123c';
const DARK_BRAND = '#7d0d2b';

/** Google Play's limit. */
const MAX_BUILD_NUMBER = 2_100_000_000;

const setting = (name: string) => process.env[name]?.trim() || undefined;

const APP_VARIANT = setting('APP_VARIANT') ?? 'production';
const variant = VARIANTS.find(({ key }) => key === APP_VARIANT);
if (!variant) {
  throw new Error(`APP_VARIANT must be development, preview or production, not "${APP_VARIANT}".`);
}
const isDevelopment = variant.key === 'development';

const baseId = setting('APP_ID') ?? 'app.nearby.meetup';
// Apple takes no underscore, and Google no hyphen.
if (!/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i.test(baseId)) {
  throw new Error(
    `APP_ID must be letters, digits and dots, as com.example.nearby is, not "${baseId}".`,
  );
}
const appId = baseId + variant.idSuffix;

const buildNumber = setting('BUILD_NUMBER') ?? '1';
if (!/^[1-9]\d*$/.test(buildNumber) || Number(buildNumber) > MAX_BUILD_NUMBER) {
  throw new Error(`BUILD_NUMBER must be from 1 to ${MAX_BUILD_NUMBER}, not "${buildNumber}".`);
}

const version = setting('APP_VERSION') ?? '0.2.0';
if (!/^\d+(\.\d+){0,2}$/.test(version)) {
  throw new Error(`APP_VERSION must look like 1.2.0, unlike "${version}".`);
}

const serverUrl = setting('SERVER_URL');
if (serverUrl && !/^https?:\/\/[^\s/]\S*$/i.test(serverUrl)) {
  throw new Error(`SERVER_URL must start with https:// or http://, unlike "${serverUrl}".`);
}

// Phones verify links over https only, and Apple's entitlement for them needs a paid account.
const linkHost = serverUrl && /^https:/i.test(serverUrl) ? new URL(serverUrl).hostname : undefined;

const mapboxToken = setting('MAPBOX_TOKEN');
if (mapboxToken && !mapboxToken.startsWith('pk.')) {
  throw new Error('MAPBOX_TOKEN must be a public token (pk.…): anyone can read it in the app.');
}

const REMOTE_PUSH = setting('REMOTE_PUSH') ?? 'off';
if (!/^(on|off)$/i.test(REMOTE_PUSH)) {
  throw new Error(`REMOTE_PUSH must be on or off, not "${REMOTE_PUSH}".`);
}
const remotePush = REMOTE_PUSH.toLowerCase() === 'on';
const googleServicesFile = remotePush ? setting('GOOGLE_SERVICES_FILE') : undefined;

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

const withRemotePush: ConfigPlugin = (app) =>
  withAndroidManifest(app, (mod) => {
    if (!googleServicesFile) {
      WarningAggregator.addWarningAndroid('GOOGLE_SERVICES_FILE', 'Unset: no push arrives.');
    }
    return mod;
  });

/** expo-notifications always adds Apple's push entitlement, which needs a paid account. */
const withoutRemotePush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Apple refuses an upload whose libraries name a protected API without a text, called or not. */
const neverAsked = (what: string) => `Nearby does not use ${what}, and works without it.`;

const sharedLinksOn = (host: string) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: { scheme: 'https', host, pathPrefix: '/a/' },
});

const config: ExpoConfig = {
  name: variant.name,
  slug: 'nearby',
  scheme: 'nearby',
  version,
  orientation: 'portrait',
  // Android follows this only with expo-system-ui installed.
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: setting('APPLE_TEAM_ID'),
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocalNetworkUsageDescription: 'Reach the Nearby server on your computer.' },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    intentFilters: linkHost ? [sharedLinksOn(linkHost)] : undefined,
    googleServicesFile,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-foreground.png',
      backgroundImage: './assets/android-background.png',
    },
    // Libraries and Expo's template ask for these. The system's photo picker needs none.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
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
    './plugins/withPrivacyManifest.ts',
    './plugins/withReleaseSigning.ts',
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
    [
      'expo-notifications',
      {
        icon: './assets/notification.png',
        color: BRAND,
        enableBackgroundRemoteNotifications: remotePush,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Find activities near you, or set a meeting point where you stand.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: neverAsked('your motion activity'),
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Add activities to your calendar, and update them when plans change.',
        remindersPermission: neverAsked('the Reminders app'),
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo for your profile or for an activity that you host.',
        cameraPermission: neverAsked('the camera'),
        microphonePermission: false,
      },
    ],
  ],
  extra: {
    variant: variant.key,
    serverUrl,
    mapboxToken,
    remotePush,
    sentryDsn: setting('SENTRY_DSN'),
  },
};

const withPushSetting = remotePush ? withRemotePush : withoutRemotePush;

// Plugins that are added first have the last word.
export default withPushSetting(
  withPlainHttpOnIos(withPlainHttpOnAndroid(withoutMirroring(config))),
);
