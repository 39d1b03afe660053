// Asks for the code, and counts down the wait for a new one or the end of a lock.
import { countOf, LIMITS } from '@nearby/core';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/max';
import { StyleSheet } from 'react-native';
import { Button, Notice, Text, TextField } from '@/components';
import { useBackButton } from '@/device/backButton';
import { typography } from '@/theme';
import { formatCountdown, useCountdown } from './useCountdown';
import type { Challenge, SignIn } from './useSignIn';

export function CodeForm({ signIn, challenge }: { signIn: SignIn; challenge: Challenge }) {
  const resendSec = useCountdown(challenge.resendAt);
  const lockedSec = useCountdown(challenge.lockedUntil);
  const phone = formatIncompletePhoneNumber(challenge.phone).replaceAll(' ', '\u00A0');
  useBackButton(signIn.changeNumber);

  return (
    <>
      <Text role="heading" variant="title">
        Enter your code
      </Text>
      <Text color="muted">We sent it by text message to {phone}.</Text>
      {lockedSec > 0 ? (
        <Notice
          tone="danger"
          icon="lock-closed"
          title="Too many wrong codes"
          message={`Try again in ${countOf(Math.ceil(lockedSec / 60), 'minute')}.`}
        />
      ) : (
        <>
          <TextField
            label={`${LIMITS.code.length}-digit code`}
            error={signIn.error}
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            value={signIn.code}
            onChangeText={signIn.typeCode}
            onSubmitEditing={signIn.submitCode}
            style={styles.code}
          />
          <Button label="Continue" busy={signIn.verifying} onPress={signIn.submitCode} />
        </>
      )}
      <Button
        label={resendSec > 0 ? `Resend code in ${formatCountdown(resendSec)}` : 'Resend code'}
        variant="tinted"
        disabled={resendSec > 0}
        busy={signIn.sending}
        onPress={signIn.resend}
      />
      <Button label="Change number" variant="plain" compact onPress={signIn.changeNumber} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.title, letterSpacing: 10, textAlign: 'center' },
});
