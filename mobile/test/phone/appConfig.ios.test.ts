// What a native build would be given, as `expo config --type introspect` works it out.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExportedConfig, ExportedConfigWithProps } from 'expo/config-plugins';
import withReleaseSigning from '../../plugins/withReleaseSigning';

const APP = path.join(__dirname, '../..');
const MODULES = path.join(APP, '../node_modules');

function expoConfig(settings: Record<string, string>, ...flags: string[]) {
  const command = [path.join(MODULES, 'expo/bin/cli'), 'config', '--type', 'introspect', ...flags];
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...settings };
  return String(execFileSync(process.execPath, command, { cwd: APP, env, stdio: 'pipe' }));
}

/** With `--json`, Expo keeps the reason for a refusal to itself. */
function introspect(settings: Record<string, string>) {
  const config = JSON.parse(expoConfig(settings, '--json'));
  const { ios, android } = config._internal.modResults;
  return { ...config, ...ios, manifest: android.manifest.manifest };
}

function readInLibraries(file: string) {
  const { dependencies } = require('../../package.json');
  const expoModules = readdirSync(MODULES).filter((name) => name.startsWith('expo-'));
  return [...Object.keys(dependencies), ...expoModules]
    .map((name) => path.join(MODULES, name, file))
    .filter(existsSync)
    .map((found) => readFileSync(found, 'utf8'));
}

/** Gradle merges the libraries' own manifests into the app's. */
function permissionsOfLibraries() {
  return readInLibraries('android/src/main/AndroidManifest.xml')
    .flatMap((manifest) => manifest.match(/<uses-permission[^>]*/g) ?? [])
    .map((tag) => /android:name="([^"]+)"/.exec(tag)![1]);
}

function androidPermissions(listed: { $: Record<string, string> }[]) {
  const names = new Set([...permissionsOfLibraries(), ...listed.map(({ $ }) => $['android:name'])]);
  for (const { $ } of listed) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

type Build = ReturnType<typeof introspect>;
type Tag = { $?: Record<string, string>; data: Tag[] };

/** The https links that each system would hand to the app. */
const linksOf = ({ entitlements, manifest }: Build) => ({
  ios: entitlements['com.apple.developer.associated-domains'],
  android: (manifest.application[0].activity[0]['intent-filter'] as Tag[])
    .filter(({ $ }) => $?.['android:autoVerify'] === 'true')
    .flatMap(({ data }) => data.map(({ $ }) => Object.values($!).join(' '))),
});

const identityOf = ({ ios, android, infoPlist }: Build) => ({
  ios: [ios.bundleIdentifier, infoPlist.CFBundleShortVersionString, infoPlist.CFBundleVersion],
  android: [android.package, android.versionCode],
});

let production: Build;
beforeAll(() => {
  production = introspect({
    SERVER_URL: 'HTTPS://Meet.Example/',
    APP_ID: 'example.meet',
    APP_VERSION: '1.2.0',
    BUILD_NUMBER: '42',
    ANDROID_KEYSTORE_PASSWORD: 'hunter2',
    GOOGLE_SERVICES_FILE: 'google-services.json',
  });
});

it('a production build takes its ids, numbers and links from the settings, and no password', () => {
  expect(identityOf(production)).toEqual({
    ios: ['example.meet', '1.2.0', '42'],
    android: ['example.meet', 42],
  });
  expect(linksOf(production)).toEqual({
    ios: ['applinks:meet.example'],
    android: ['https meet.example /a/'],
  });
  expect(JSON.stringify(production)).not.toContain('hunter2');
});

it('the privacy manifest denies tracking, and gives every reason that a library gives', () => {
  const { privacyManifests } = production.ios;
  const reasons = readInLibraries('ios/PrivacyInfo.xcprivacy').flatMap(
    (manifest) => manifest.match(/(?<=<string>)[^<]+/g) ?? [],
  );
  expect(reasons).toContain('CA92.1');
  for (const reason of reasons) expect(JSON.stringify(privacyManifests)).toContain(reason);
  expect(privacyManifests.NSPrivacyTracking).toBe(false);
  expect(JSON.stringify(privacyManifests)).not.toContain('CrashData');
});

// Introspection leaves Gradle's files out.
it('release signing is added to Gradle once, however often the project is generated', async () => {
  const app: ExportedConfig = withReleaseSigning({ name: 'Nearby', slug: 'nearby' });
  const gradle = { path: '', language: 'groovy' as const, contents: 'android {}\n' };
  const mod = { ...app, modResults: gradle, modRequest: {} } as ExportedConfigWithProps;
  const generate = app.mods!.android!.appBuildGradle!;
  const { contents } = (await generate(await generate(mod))).modResults;

  expect(production.plugins).toContain('./plugins/withReleaseSigning.ts');
  expect(contents).toMatch(/^android {}\n\nif \(System.getenv\('ANDROID_KEYSTORE'\)\)/);
  expect(contents.match(/signingConfig signingConfigs.release/g)).toHaveLength(1);
});

it('an iOS build has the scene life cycle, without which it does not launch on iOS 27', () => {
  const { UISceneConfigurations } = production.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
    expect.objectContaining({ UISceneDelegateClassName: expect.stringMatching(/SceneDelegate$/) }),
  ]);
});

it('a production build has only the permissions that we use, and no plain HTTP', () => {
  const { name, infoPlist, entitlements, manifest } = production;
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const neverAsked = expect.stringMatching(/^Nearby does not use/);

  expect(name).toBe('Nearby');
  expect(Object.fromEntries(reasons)).toEqual({
    NSCalendarsFullAccessUsageDescription: expect.stringMatching(/^Add activities/),
    NSCalendarsUsageDescription: expect.stringMatching(/^Add activities/),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Find activities/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Choose a photo/),
    NSCameraUsageDescription: neverAsked,
    NSMotionUsageDescription: neverAsked,
    NSRemindersFullAccessUsageDescription: neverAsked,
    NSRemindersUsageDescription: neverAsked,
  });
  expect(Object.keys(entitlements)).toEqual(['com.apple.developer.associated-domains']);
  expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  expect(infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
  expect(androidPermissions(manifest['uses-permission'])).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
  expect(Object.values(infoPlist.NSAppTransportSecurity)).toEqual([false, false]);
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
});

it('a development build has its own id, its settings, and plain HTTP to the network', () => {
  const development = introspect({
    APP_VARIANT: 'development',
    SERVER_URL: ' http://192.168.1.20:3000 ',
    MAPBOX_TOKEN: 'pk.test',
    SENTRY_DSN: 'https://key@sentry.example/1',
  });
  const { ios, extra, infoPlist, entitlements, manifest } = development;

  expect(identityOf(development)).toEqual({
    ios: ['app.nearby.meetup.dev', '0.2.0', '1'],
    android: ['app.nearby.meetup.dev', 1],
  });
  expect(entitlements).toEqual({});
  expect(linksOf(development).android).toEqual([]);
  expect(JSON.stringify(ios.privacyManifests)).toContain('CrashData');
  expect(extra).toMatchObject({
    variant: 'development',
    serverUrl: 'http://192.168.1.20:3000',
    mapboxToken: 'pk.test',
    sentryDsn: 'https://key@sentry.example/1',
  });
  expect(infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  expect(infoPlist.NSLocalNetworkUsageDescription).toMatch(/Nearby server/);
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
});

it('only a build with REMOTE_PUSH may be pushed to, and woken by it', () => {
  const pushOf = ({ extra, entitlements, infoPlist, android }: Build) => [
    extra.remotePush,
    'aps-environment' in entitlements,
    infoPlist.UIBackgroundModes.includes('remote-notification'),
    android.googleServicesFile,
  ];
  const pushed = introspect({ REMOTE_PUSH: 'On', GOOGLE_SERVICES_FILE: 'google-services.json' });
  expect(pushOf(pushed)).toEqual([true, true, true, 'google-services.json']);
  expect(pushOf(production)).toEqual([false, false, false, undefined]);
});

it('a preview build for a plain HTTP server is refused', () => {
  const settings = { APP_VARIANT: 'preview', SERVER_URL: 'http://192.168.1.20:3000' };
  expect(() => expoConfig(settings)).toThrow('must use https');

  const preview = introspect({ ...settings, SERVER_URL: 'https://nearby.example' });
  expect([preview.name, preview.android.package]).toEqual([
    'Nearby Preview',
    'app.nearby.meetup.preview',
  ]);
  expect(linksOf(preview)).toEqual({
    ios: ['applinks:nearby.example'],
    android: ['https nearby.example /a/'],
  });
  expect(preview.manifest['uses-permission']).toEqual(production.manifest['uses-permission']);
});

it.each([
  ['MAPBOX_TOKEN', 'sk.test', 'must be a public token'],
  ['APP_ID', 'com.my-town.nearby', 'must be letters, digits and dots'],
  ['APP_ID', 'nearby', 'must be letters, digits and dots'],
  ['BUILD_NUMBER', '1.2', 'must be from 1'],
  ['BUILD_NUMBER', '202701070036', 'must be from 1'],
  ['REMOTE_PUSH', 'yes', 'must be on or off'],
  ['APP_VERSION', 'v1', 'must look like'],
])('%s=%s is refused', (name, value, reason) => {
  const env = jest.replaceProperty(process, 'env', { NODE_ENV: 'test', [name]: value });
  expect(() => jest.isolateModules(() => require('../../app.config'))).toThrow(`${name} ${reason}`);
  env.restore();
});
