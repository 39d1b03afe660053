// The screens of a signed-in person, starting on Discover or on the link that was opened.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { BehindSheets } from '@/components/BehindSheets';
import { declineConfirm } from '@/components/confirm';
import { useTheme } from '@/theme';
import { linking } from '../navigators/linking';
import { RootStack } from '../navigators/RootStack';
import { SignedInServices } from './SignedInServices';

export function SignedInApp() {
  const { colors, scheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      // A question would seem to be about the screen that a link or notification has opened.
      onStateChange={declineConfirm}
    >
      <BehindSheets>
        <RootStack />
      </BehindSheets>
      <SignedInServices />
    </NavigationContainer>
  );
}
