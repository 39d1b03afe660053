// A web address within a paragraph, which opens in the browser.
import { Linking, Text } from 'react-native';
import { toast } from '@/device/toast';
import { useTheme } from '@/theme';

export function WebLink({ url, text }: { url: string; text: string }) {
  const { colors } = useTheme();
  return (
    <Text
      role="link"
      style={{ color: colors.brand, textDecorationLine: 'underline' }}
      onPress={() => void Linking.openURL(url).catch(() => toast.error('This link does not open.'))}
    >
      {text}
    </Text>
  );
}
