// Whether the app is in front.
type State = 'active' | 'background';

const mockListeners = new Set<(state: State) => void>();

const mockAppState = {
  currentState: 'active' as State,
  addEventListener(event: string, listener: (state: State) => void) {
    if (event === 'change') mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
};

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: mockAppState,
}));

export function setAppState(state: State) {
  mockAppState.currentState = state;
  [...mockListeners].forEach((listener) => listener(state));
}

export function reset() {
  mockAppState.currentState = 'active';
  require('@tanstack/react-query').focusManager.setFocused(undefined);
}
