// expo-sharing, and the files that it is handed.
const mockFiles = new Map<string, string>();
const mockShared: { uri: string; text: string; mimeType?: string }[] = [];

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    write(text: string) {
      mockFiles.set(this.uri, text);
    }
  },
}));

jest.mock('expo-sharing', () => ({
  async shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
    const text = mockFiles.get(uri);
    if (text === undefined) throw new Error("You don't have access to the provided file");
    mockShared.push({ uri, text, mimeType });
  },
}));

export const sharedFiles = mockShared;

export function reset() {
  mockFiles.clear();
  mockShared.length = 0;
}
