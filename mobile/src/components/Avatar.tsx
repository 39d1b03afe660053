// A person's photo, over their initial on a colour that follows from the name.
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { mediaUri } from '@/api/media';
import { avatarColors, radii } from '@/theme';
import { Text } from './Text';

interface Props {
  person: { displayName: string; photoUrl?: string | null };
  size?: number;
}

export function Avatar({ person: { displayName, photoUrl }, size = 44 }: Props) {
  const letters = [...displayName.trim()];
  const seed = letters.reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const backgroundColor = avatarColors[seed % avatarColors.length];

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="title"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42 }}
      >
        {letters[0]?.toUpperCase()}
      </Text>
      {!!photoUrl && (
        <Image
          source={mediaUri(photoUrl, 'small')}
          recyclingKey={photoUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.round,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
