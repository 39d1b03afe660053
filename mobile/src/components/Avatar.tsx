// A person's photo, over their initial on a colour that follows from the name.
import { StyleSheet, View } from 'react-native';
import { avatarColors, radii } from '@/theme';
import { SmallPhoto } from './SmallPhoto';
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
      <SmallPhoto url={photoUrl} />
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
