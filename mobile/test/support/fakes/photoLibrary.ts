// The photo picker, the image manipulator and the upload part, on files held in memory.

interface Picture {
  width: number;
  height: number;
  /** False for a file that the phone cannot decode. */
  decodable?: boolean;
  /** A 10-bit HEIC, which the manipulator cannot draw unless the picker has converted it. */
  hdr?: boolean;
}

// A red square, which stands for whatever the phone's encoder writes.
const JPEG =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABQf/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCWAAqu/9k=';

const mockLibrary = {
  /** What the person picks next; null backs out. */
  next: null as Picture | null,
  /** What the manipulator has written. */
  saved: [] as { width: number; height: number; format: string }[],
  jpeg: JPEG,
};

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  async launchImageLibraryAsync(options: { preferredAssetRepresentationMode?: string }) {
    if (!mockLibrary.next) return { canceled: true, assets: null };
    if (mockLibrary.next.hdr && options.preferredAssetRepresentationMode !== 'compatible') {
      mockLibrary.next.decodable = false;
    }
    return { canceled: false, assets: [{ uri: 'file:///picked/photo.jpg', width: 0, height: 0 }] };
  },
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: () => mockContext(mockLibrary.next!) },
}));

function mockContext({ width, height, decodable = true }: Picture): unknown {
  return {
    resize(size: Partial<Picture>) {
      const scale = size.width ? size.width / width : size.height! / height;
      return mockContext({ width: Math.round(width * scale), height: Math.round(height * scale) });
    },
    async renderAsync() {
      if (!decodable) throw new Error('Could not load the image.');
      const saveAsync = async ({ format }: { format: string }) => {
        mockLibrary.saved.push({ width, height, format });
        return { uri: `file:///cache/saved.${format}`, width, height };
      };
      return { width, height, saveAsync };
    },
  };
}

// A phone's network layer reads the file that a part names. Only a re-encoded file is a JPEG here.
jest.mock('@/device/uploadPart', () => ({
  async uploadPart(uri: string) {
    const { Buffer, File } = require('node:buffer');
    const encoded = uri.endsWith('saved.jpeg');
    const bytes = encoded
      ? Buffer.from(mockLibrary.jpeg, 'base64')
      : Buffer.from('\0\0\0\x18ftypheic');
    return { part: new File([bytes], 'photo.jpg', { type: 'image/jpeg' }), bytes: bytes.length };
  },
}));

export const photoLibrary = mockLibrary;

export function reset() {
  photoLibrary.next = null;
  photoLibrary.saved = [];
}
