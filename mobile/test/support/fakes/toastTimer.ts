// Toasts stay until they are replaced: the library's timer would outlive its test and fail the next.
jest.mock('react-native-flash-message', () => {
  const actual = jest.requireActual('react-native-flash-message');
  const showMessage = (message: object) => actual.showMessage({ ...message, autoHide: false });
  return { ...actual, __esModule: true, showMessage };
});

export {};
