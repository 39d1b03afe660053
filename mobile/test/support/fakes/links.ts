// The links that the system hands to the app. expo-linking keeps the last until it is cleared.
import { Linking } from 'react-native';

const mockLink = { url: null as string | null };
const listeners = new Set<(event: { url: string }) => void>();

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLink.url,
  clearInitialURL: () => (mockLink.url = null),
}));

Object.assign(Linking, {
  addEventListener(_type: 'url', listener: (event: { url: string }) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
});

export function openLink(url: string) {
  mockLink.url = url;
  for (const listener of listeners) listener({ url });
}

export const reset = () => (mockLink.url = null);
