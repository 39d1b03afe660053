// The keyboard controller's own mock: a keyboard that stays closed.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
