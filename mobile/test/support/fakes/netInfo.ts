// The phone's network. While it is down, new requests fail as they would on the phone.
import http from 'node:http';

const mockListeners = new Set<(state: { isConnected: boolean }) => void>();

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => undefined,
  addEventListener(listener: (state: { isConnected: boolean }) => void) {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  },
}));

let outage: jest.SpyInstance | undefined;

export function setConnected(isConnected: boolean) {
  reset();
  if (!isConnected) {
    outage = jest
      .spyOn(http.globalAgent, 'addRequest' as never)
      .mockImplementation(((request: http.ClientRequest) =>
        process.nextTick(() => request.emit('error', new Error('Network Error')))) as never);
  }
  mockListeners.forEach((listener) => listener({ isConnected }));
}

export function reset() {
  outage?.mockRestore();
}
