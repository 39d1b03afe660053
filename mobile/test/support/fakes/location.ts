// expo-location: the permission, the system's switch, and a position that may never arrive.
import type { Point } from '@nearby/core';

type Status = 'granted' | 'undetermined' | 'denied';

const mockDefaults = () => ({
  permission: 'undetermined' as Status,
  /** What the person answers when the system asks. */
  answer: 'granted' as Status,
  timesAsked: 0,
  /** An "Only this time" has run out: Android reports a denial, but would ask again. */
  lapsed: false,
  switchedOn: true,
  /** Null never arrives; a promise arrives late. */
  position: null as Point | Promise<Point> | null,
  lastKnown: null as Point | null,
});

const mockGps = mockDefaults();

jest.mock('expo-location', () => {
  const reading = ({ lat, lon }: Point) => ({
    coords: { latitude: lat, longitude: lon, accuracy: 10 },
  });
  const permission = async () => ({
    status: mockGps.permission,
    granted: mockGps.permission === 'granted',
  });
  function needPermission() {
    if (mockGps.permission !== 'granted')
      throw new Error('Not authorized to use location services');
  }

  return {
    Accuracy: { Balanced: 3, High: 4 },
    hasServicesEnabledAsync: async () => mockGps.switchedOn,
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync() {
      mockGps.timesAsked += 1;
      if (mockGps.permission === 'undetermined' || mockGps.lapsed)
        mockGps.permission = mockGps.answer;
      return permission();
    },
    async getCurrentPositionAsync() {
      needPermission();
      return reading(await (mockGps.position ?? new Promise<never>(() => undefined)));
    },
    async getLastKnownPositionAsync() {
      needPermission();
      return mockGps.lastKnown && reading(mockGps.lastKnown);
    },
  };
});

export const gps = mockGps;

export const reset = () => Object.assign(gps, mockDefaults());
