// The sign-in page: the logo over one card, which asks for the number and then for the code.
import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Icon, Text } from '@/components';
import { AboveKeyboard } from '@/components/AboveKeyboard';
import { useFormScroll } from '@/components/useFormScroll';
import { makeStyles, radii, shadows, sizes, space, useTheme } from '@/theme';
import { CodeForm } from './CodeForm';
import { PhoneForm } from './PhoneForm';
import { useSignIn } from './useSignIn';

export function SignInFlow({ invitedTo }: { invitedTo?: string }) {
  const styles = useStyles();
  const { gradients } = useTheme();
  const signIn = useSignIn();
  const { top, bottom } = useSafeAreaInsets();
  const formScroll = useFormScroll();

  return (
    <View style={styles.page}>
      <View style={[styles.circle, styles.upperCircle]} />
      <View style={[styles.circle, styles.lowerCircle]} />
      <AboveKeyboard style={[styles.fill, { marginTop: top }]}>
        <ScrollView
          {...formScroll}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.gutter }]}
        >
          <View style={styles.brand}>
            <LinearGradient {...gradients.button} style={styles.logo}>
              <Icon name="location" size={40} color="white" />
            </LinearGradient>
            <Text variant="display" color="brand">
              Nearby
            </Text>
            <Text color="muted" center>
              Real activities with real people.
            </Text>
          </View>
          <Card style={styles.card}>
            {signIn.challenge ? (
              <CodeForm signIn={signIn} challenge={signIn.challenge} />
            ) : (
              <PhoneForm signIn={signIn} invitedTo={invitedTo} />
            )}
          </Card>
        </ScrollView>
      </AboveKeyboard>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.signInPage },
  fill: { flex: 1 },
  circle: {
    position: 'absolute',
    width: 260,
    height: 260,
    borderRadius: radii.round,
    backgroundColor: colors.blush,
  },
  upperCircle: { top: -90, right: -100 },
  lowerCircle: { bottom: -120, left: -110, opacity: 0.6 },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.gutter, gap: space.xl },
  brand: { alignItems: 'center', gap: space.xs },
  logo: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radii.photo,
    ...shadows.button,
  },
  card: {
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    padding: space.gutter,
    gap: 14,
  },
}));
