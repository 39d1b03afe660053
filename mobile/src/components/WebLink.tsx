// A web address within a paragraph, which opens in the browser.
import { Text } from 'react-native';
import { openAddress } from '@/device/openAddress';
import { useTheme } from '@/theme';

export function WebLink({ url, text }: { url: string; text: string }) {
  const { colors } = useTheme();
  return (
    <Text
      role="link"
      style={{ color: colors.brand, textDecorationLine: 'underline' }}
      onPress={() => openAddress(url)}
    >
      {text}
    </Text>
  );
}
