// Reanimated's and the gesture handler's own mocks, with what they leave out.
import 'react-native-gesture-handler/jestSetup';

const mockMotion = { reduced: false };

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => mockMotion.reduced,
}));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

/** The system's reduced-motion setting. */
export const motion = mockMotion;

export const reset = () => Object.assign(motion, { reduced: false });
