// The small size of an uploaded photo, laid over its parent as decoration.
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { mediaUri } from '@/api/media';

export function SmallPhoto({ url }: { url?: string | null }) {
  if (!url) return null;
  return (
    <Image
      source={mediaUri(url, 'small')}
      recyclingKey={url}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
