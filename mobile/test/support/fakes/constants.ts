// The build's settings. Tests may add to `mockExtra` before the app's modules load.
export const mockExtra: Record<string, string> = {
  serverUrl: JSON.parse(process.env.TEST_SERVER!).url,
};

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { name: 'Nearby', scheme: 'nearby', version: '0.1.0', extra: mockExtra };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
