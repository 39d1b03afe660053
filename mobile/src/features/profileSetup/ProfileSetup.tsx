// A new account's profile, one question a step and a summary last.
import type { OwnUser } from '@nearby/core';
import { useState } from 'react';
import { useFormWrite } from '@/api/useWrite';
import { StepsLayout } from '@/components';
import { createProfile } from '@/data/account';
import { LeaveSetupSheet } from './LeaveSetupSheet';
import { discardChanges, useSetupProgress, type ProfileField } from './profileDraft';
import {
  BirthDateField,
  GenderField,
  LanguagesField,
  NameField,
  ProfilePhotoField,
} from './profileFields';
import { ProfileSummary } from './ProfileSummary';
import { useProfileForm } from './useProfileForm';

const STEPS = [
  { field: 'displayName', question: 'What should people call you?', Input: NameField },
  { field: 'birthDate', question: 'When were you born?', Input: BirthDateField },
  { field: 'gender', question: 'What is your gender?', Input: GenderField },
  { field: 'languages', question: 'Which languages do you speak?', Input: LanguagesField },
  { field: 'photoUrl', question: 'Help people recognise you', Input: ProfilePhotoField },
] as const;

const goTo = (index: number, fromSummary = false) =>
  void useSetupProgress.setState({ index, fromSummary });

export function ProfileSetup({ me }: { me: OwnUser }) {
  const form = useProfileForm(me);
  const save = useFormWrite(createProfile, form.checked, {
    onRefused: form.showRefusal,
    onDone: () => discardChanges(me.id),
  });
  const { index, fromSummary } = useSetupProgress();
  const [leaving, setLeaving] = useState(false);
  const step = STEPS[index];

  function advance() {
    if (!step) save.submit();
    else if (form.check(step.field)) goTo(fromSummary ? STEPS.length : index + 1);
  }

  const edit = (field: ProfileField) =>
    goTo(
      STEPS.findIndex((other) => other.field === field),
      true,
    );

  // The step being left may be unfinished, so the way forward leads through it again.
  const back = () => goTo(index - 1);

  const skipping = step?.field === 'photoUrl' && !form.photo.previewUri;
  const label = step ? (skipping ? 'Skip' : 'Next') : 'Save profile';

  return (
    <StepsLayout
      title="Your profile"
      step={index + 1}
      stepCount={STEPS.length + 1}
      question={step?.question ?? 'Is this right?'}
      closeLabel="Leave setup"
      onClose={() => setLeaving(true)}
      // Setup ends with the answer, so a change made while it is awaited would be lost.
      onBack={index > 0 && !save.busy ? back : undefined}
      next={{ label, onPress: advance, busy: save.busy }}
    >
      {step ? (
        <step.Input form={form} hideLabel onSubmit={advance} />
      ) : (
        <ProfileSummary form={form} onEdit={save.busy ? undefined : edit} />
      )}
      <LeaveSetupSheet open={leaving} onClose={() => setLeaving(false)} />
    </StepsLayout>
  );
}
