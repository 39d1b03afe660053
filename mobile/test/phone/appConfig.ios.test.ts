// What a native build would be given, as `expo config --type introspect` works it out.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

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

/** Gradle merges the libraries' own manifests into the app's. */
function permissionsOfLibraries() {
  const { dependencies } = require('../../package.json');
  const expoModules = readdirSync(MODULES).filter((name) => name.startsWith('expo-'));
  return [...Object.keys(dependencies), ...expoModules]
    .map((name) => path.join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => readFileSync(file, 'utf8').match(/<uses-permission[^>]*/g) ?? [])
    .map((tag) => /android:name="([^"]+)"/.exec(tag)![1]);
}

function androidPermissions(listed: { $: Record<string, string> }[]) {
  const names = new Set([...permissionsOfLibraries(), ...listed.map(({ $ }) => $['android:name'])]);
  for (const { $ } of listed) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

let production: ReturnType<typeof introspect>;
beforeAll(() => void (production = introspect({})));

it('an iOS build has the scene life cycle, without which it does not launch on iOS 27', () => {
  const { UISceneConfigurations } = production.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
    expect.objectContaining({ UISceneDelegateClassName: expect.stringMatching(/SceneDelegate$/) }),
  ]);
});

it('a production build has only the permissions that we use, and no plain HTTP', () => {
  const { name, infoPlist, entitlements, manifest } = production;
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(name).toBe('Nearby');
  expect(Object.fromEntries(reasons)).toEqual({
    NSCalendarsFullAccessUsageDescription: expect.stringMatching(/^Add activities/),
    NSCalendarsUsageDescription: expect.stringMatching(/^Add activities/),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Find activities/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Choose a photo/),
  });
  expect(entitlements).toEqual({});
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
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
  expect(Object.values(infoPlist.NSAppTransportSecurity)).toEqual([false, false]);
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
});

it('a development build has its own id, its settings, and plain HTTP to the network', () => {
  const { ios, android, extra, infoPlist, manifest } = introspect({
    APP_VARIANT: 'development',
    SERVER_URL: ' http://192.168.1.20:3000 ',
    MAPBOX_TOKEN: 'pk.test',
    SENTRY_DSN: 'https://key@sentry.example/1',
  });

  expect([ios.bundleIdentifier, android.package]).toEqual(Array(2).fill('app.nearby.meetup.dev'));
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

it('a preview build for a plain HTTP server is refused', () => {
  const settings = { APP_VARIANT: 'preview', SERVER_URL: 'http://192.168.1.20:3000' };
  expect(() => expoConfig(settings)).toThrow('must use https');
  expect(introspect({ ...settings, SERVER_URL: 'https://nearby.example' }).name).toBe(
    'Nearby Preview',
  );
});

it('a secret Mapbox token is kept out of the app', () => {
  expect(() => expoConfig({ MAPBOX_TOKEN: 'sk.test' })).toThrow('must be a public token');
});
