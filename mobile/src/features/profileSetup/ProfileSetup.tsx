// A new account's profile, one question a step and a summary last.
import type { OwnUser } from '@nearby/core';
import { useState } from 'react';
import { signOut } from '@/api/account';
import { confirm, StepsLayout } from '@/components';
import {
  BirthDateField,
  GenderField,
  LanguagesField,
  NameField,
  ProfilePhotoField,
} from './profileFields';
import { ProfileSummary } from './ProfileSummary';
import { useProfileForm, type ProfileField } from './useProfileForm';

const STEPS = [
  { field: 'displayName', question: 'What should people call you?', Input: NameField },
  { field: 'birthDate', question: 'When were you born?', Input: BirthDateField },
  { field: 'gender', question: 'What is your gender?', Input: GenderField },
  { field: 'languages', question: 'Which languages do you speak?', Input: LanguagesField },
  { field: 'photoUrl', question: 'Help people recognise you', Input: ProfilePhotoField },
] as const;

async function leave() {
  const agreed = await confirm({
    title: 'Leave setup?',
    message: 'You will be signed out, and your answers will not be kept.',
    confirmLabel: 'Sign out',
    cancelLabel: 'Keep going',
    destructive: true,
  });
  if (agreed) await signOut();
}

export function ProfileSetup({ me }: { me: OwnUser }) {
  const form = useProfileForm(me);
  const [index, setIndex] = useState(0);
  const [fromSummary, setFromSummary] = useState(false);
  const step = STEPS[index];

  function advance() {
    if (!step) form.save();
    else if (form.check(step.field)) setIndex(fromSummary ? STEPS.length : index + 1);
  }

  function edit(field: ProfileField) {
    setFromSummary(true);
    setIndex(STEPS.findIndex((other) => other.field === field));
  }

  function back() {
    // The step being left may be unfinished, so the way forward leads through it again.
    setFromSummary(false);
    setIndex(index - 1);
  }

  const skipping = step?.field === 'photoUrl' && !form.photo.previewUri;
  const label = step ? (skipping ? 'Skip' : 'Next') : 'Save profile';

  return (
    <StepsLayout
      title="Your profile"
      step={index + 1}
      stepCount={STEPS.length + 1}
      question={step?.question ?? 'Is this right?'}
      closeLabel="Leave setup"
      onClose={() => void leave()}
      onBack={index > 0 ? back : undefined}
      next={{ label, onPress: advance, busy: form.saving }}
    >
      {step ? (
        <step.Input form={form} hideLabel onSubmit={advance} />
      ) : (
        <ProfileSummary form={form} onEdit={edit} />
      )}
    </StepsLayout>
  );
}
