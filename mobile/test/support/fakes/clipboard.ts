// The clipboard. Empty or refused, it reads as an empty text.
const mockClipboard = { text: '' };

jest.mock('expo-clipboard', () => ({ getStringAsync: async () => mockClipboard.text }));

export const clipboard = mockClipboard;

export function reset() {
  clipboard.text = '';
}
