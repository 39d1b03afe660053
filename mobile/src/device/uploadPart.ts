// A local JPEG as a multipart field. React Native streams the file that a `uri` names.
import { File } from 'expo-file-system';

export async function uploadPart(uri: string) {
  const part = { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  return { part, bytes: new File(uri).size };
}
