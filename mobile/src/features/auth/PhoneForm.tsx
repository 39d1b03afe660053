// Asks for the country and the phone number.
import { useState } from 'react';
import { useMaskedInputProps } from 'react-native-mask-input';
import { Button, Notice, SearchSheet, SelectField, Text, TextField } from '@/components';
import { useSession } from '@/store/session';
import { Consent } from './Consent';
import { COUNTRIES, describeCountry } from './countries';
import { dialled, phoneMask } from './phoneMask';
import type { SignIn } from './useSignIn';

const CHOICES = COUNTRIES.map(({ code, name, dialCode, flag, keywords }) => ({
  value: code,
  title: name,
  subtitle: dialCode,
  keywords,
  leading: (
    <Text aria-hidden variant="title">
      {flag}
    </Text>
  ),
}));

export function PhoneForm({ signIn, invitedTo }: { signIn: SignIn; invitedTo?: string }) {
  const endedBecause = useSession((session) => session.endedBecause);
  const [choosing, setChoosing] = useState(false);
  const country = describeCountry(signIn.country);
  const masked = useMaskedInputProps({
    value: signIn.typed,
    mask: (text = '') => phoneMask(text, signIn.country),
    onChangeText: signIn.typePhone,
  });

  return (
    <>
      <Text role="heading" variant="title">
        {invitedTo ? `Sign in to join ${invitedTo}` : 'Sign in or join'}
      </Text>
      {endedBecause && <Notice tone="warning" message={endedBecause} />}
      <SelectField
        label="Country"
        icon="globe-outline"
        value={`${country.name} (${country.dialCode})`}
        onPress={() => setChoosing(true)}
      />
      <TextField
        label="Phone number"
        icon="call-outline"
        hint="Other people never see your number."
        error={signIn.error}
        inputMode="tel"
        autoComplete="tel"
        value={masked.value}
        onChangeText={(text) => masked.onChangeText(dialled(text))}
        onSubmitEditing={signIn.submitPhone}
      />
      <Button label="Send code" busy={signIn.sending} onPress={signIn.submitPhone} />
      <Consent />
      <SearchSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title="Country"
        searchLabel="Search countries"
        choices={CHOICES}
        selected={[signIn.country]}
        onPick={signIn.setCountry}
      />
    </>
  );
}
