// Picks a photo and turns it into a JPEG that is small enough to upload.
import { LIMITS } from '@nearby/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

/** The system's picker needs no permission. Null when the person backs out. */
export async function pickPhoto() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // iOS then hands over a JPEG: the manipulator fails on the 10-bit HEIC of an HDR picture.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0]?.uri ?? null;
}

/** Always re-encodes: a file named .jpg may hold HEIC, which the server cannot read. */
export async function compressPhoto(uri: string) {
  const { longestSide } = LIMITS.photo;
  const original = ImageManipulator.manipulate(uri);
  // Measured after decoding, since the picker's sizes can be 0 or ignore the rotation.
  let image = await original.renderAsync();
  if (Math.max(image.width, image.height) > longestSide) {
    const size = image.width >= image.height ? { width: longestSide } : { height: longestSide };
    image = await original.resize(size).renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return saved.uri;
}
