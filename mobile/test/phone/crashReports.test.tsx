// The real Sentry SDK, down to the bytes that it hands to its native half.
import { render, waitFor } from '@testing-library/react-native';
import { NativeModules, TurboModuleRegistry } from 'react-native';
import { config } from '@/config';

jest.unmock('@sentry/react-native');

const PRIVATE = ['+491512345678', '38.7223', '-9.1393', 'tok_Zx9', 'Meet Ana at flat 4'];
const TEXT = PRIVATE.join(' ');
const REQUEST = 'https://nearby.example/places?lat=38.7223&lon=-9.1393&q=Meet Ana at flat 4';

const native = {
  initNativeSdk: jest.fn().mockResolvedValue(true),
  captureEnvelope: jest.fn().mockResolvedValue(true),
  captureScreenshot: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  addBreadcrumb: jest.fn(),
  setUser: jest.fn(),
  setExtra: jest.fn(),
  setContext: jest.fn(),
  fetchModules: async () => null,
  fetchNativeSdkInfo: async () => null,
  fetchNativePackageName: () => 'app.nearby.meetup',
  fetchNativeRelease: async () => ({ id: 'app.nearby.meetup', version: '0.1.0', build: '1' }),
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'tok_Zx9' },
    contexts: { os: { name: 'OS', version: '18' }, device: { model: 'Phone 9', name: TEXT } },
    breadcrumbs: [
      { type: 'http', data: { url: REQUEST } },
      { category: 'touch', message: TEXT },
    ],
  }),
};
NativeModules.RNSentry = native;
const otherModule = TurboModuleRegistry.getEnforcing;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name === 'RNSentry' ? native : otherModule(name)));

const sent = () =>
  native.captureEnvelope.mock.calls.map(([base64]) => Buffer.from(base64, 'base64').toString());

// The SDK starts a housekeeping timer when it is loaded, and never stops it.
jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });

it('does not start without a DSN', () => {
  jest.isolateModules(() => {
    const init = jest.fn();
    jest.doMock('@/device/sentry', () => ({ startSentry: init }));
    require('@/device/crashReports').reportCrash(new Error('Lost'));
    jest.dontMock('@/device/sentry');
    expect(init).not.toHaveBeenCalled();
  });
});

describe('with a DSN', () => {
  beforeAll(() => {
    // In development the SDK would ask the bundler to name the frames.
    Object.assign(globalThis, { __DEV__: false });
    config.sentryDsn = 'http://key@127.0.0.1/1';
    require('@/device/crashReports');
    Object.assign(globalThis, { __DEV__: true });
  });
  beforeEach(() => native.captureEnvelope.mockClear());

  it('reports a crashed screen with its stack and device, and nothing private', async () => {
    const Sentry = require('@sentry/react-native');
    const { CrashBoundary } = require('../../app/shell/CrashBoundary');
    Sentry.addBreadcrumb({ category: 'xhr', data: { url: REQUEST } });
    Sentry.addBreadcrumb({ category: 'console', message: TEXT });
    Sentry.setExtra('request', { authorization: 'Bearer tok_Zx9' });
    const error = new TypeError(`${TEXT}\n    at Meet Ana at flat 4 (+491512345678:12:30)`, {
      cause: new Error(REQUEST),
    });
    const Broken = () => {
      throw Object.assign(error, { token: 'tok_Zx9' });
    };
    const logged = jest.spyOn(console, 'error').mockImplementation();
    render(
      <CrashBoundary>
        <Broken />
      </CrashBoundary>,
    );
    logged.mockRestore();

    await waitFor(() => expect(sent()).toHaveLength(1));
    const [envelope] = sent();
    const report = JSON.parse(envelope.trim().split('\n')[2]);
    expect(report.exception.values.map(({ type }: { type: string }) => type)).toContain(
      'TypeError',
    );
    expect(report.exception.values[0].stacktrace.frames).toContainEqual(
      expect.objectContaining({
        filename: expect.stringMatching(/bundle$/),
        lineno: expect.any(Number),
      }),
    );
    expect(report.contexts.device).toEqual({ model: 'Phone 9' });
    expect(report.release).toBe('app.nearby.meetup@0.1.0+1');
    for (const secret of PRIVATE) expect(envelope).not.toContain(secret);
    expect(native.addBreadcrumb).not.toHaveBeenCalled();
    expect(native.captureScreenshot).not.toHaveBeenCalled();
  });

  it('lets the native SDKs send nothing by themselves', () => {
    expect(native.initNativeSdk.mock.calls[0][0]).toMatchObject({
      maxBreadcrumbs: 0,
      attachScreenshot: false,
      enableNativeCrashHandling: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableAutoSessionTracking: false,
    });
  });

  it('stays silent when a report cannot be delivered', async () => {
    const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
    native.captureEnvelope.mockRejectedValueOnce(new Error('Unreachable'));
    require('@/device/crashReports').reportCrash(new RangeError('Too far'));
    await require('@sentry/react-native').flush();
    await waitFor(() => expect(sent()).toHaveLength(1));
    for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
  });
});
