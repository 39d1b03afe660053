// A new account's profile, in two steps.
import type { OwnUser } from '@nearby/core';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormWrite } from '@/api/useWrite';
import { StepsLayout } from '@/components';
import { createProfile } from '@/data/account';
import { space } from '@/theme';
import { LeaveSetupSheet } from './LeaveSetupSheet';
import { discardChanges, useSetupProgress } from './profileDraft';
import {
  BirthDateField,
  GenderField,
  LanguagesField,
  NameField,
  ProfilePhotoField,
} from './profileFields';
import { useProfileForm } from './useProfileForm';

const FIRST_FIELDS = ['displayName', 'birthDate', 'gender'] as const;

const goTo = (step: 1 | 2) => void useSetupProgress.setState({ step });

export function ProfileSetup({ me }: { me: OwnUser }) {
  const form = useProfileForm(me);
  const save = useFormWrite(createProfile, form.checked, {
    onRefused: form.showRefusal,
    onDone: () => discardChanges(me.id),
  });
  const [leaving, setLeaving] = useState(false);
  const { step } = useSetupProgress();

  const isFirstWrong = FIRST_FIELDS.some((field) => form.errors[field]);
  useEffect(() => {
    if (isFirstWrong) goTo(1);
  }, [isFirstWrong]);

  const advance = () => void (form.check(...FIRST_FIELDS) && goTo(2));
  const finish = { label: 'Save profile', onPress: save.submit, busy: save.busy };

  // Setup ends with the answer, so a change made while it is awaited would be lost.
  return (
    <StepsLayout
      title="Your profile"
      step={step}
      stepCount={2}
      question={step === 1 ? 'Who are you?' : 'Help people meet you'}
      closeLabel="Leave setup"
      onClose={() => setLeaving(true)}
      onBack={step === 2 && !save.busy ? () => goTo(1) : undefined}
      next={step === 1 ? { onPress: advance } : finish}
    >
      {step === 1 ? (
        <>
          <NameField form={form} />
          <BirthDateField form={form} />
          <GenderField form={form} />
        </>
      ) : (
        <View style={[styles.fields, save.busy && styles.held]}>
          <LanguagesField form={form} />
          <ProfilePhotoField form={form} />
        </View>
      )}
      <LeaveSetupSheet open={leaving} onClose={() => setLeaving(false)} />
    </StepsLayout>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.gutter },
  held: { pointerEvents: 'none' },
});
