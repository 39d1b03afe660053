// Draws the current step of a new or an edited activity.
import type { ComponentType, ReactNode } from 'react';
import { useOnline } from '@/api/connection';
import { failureInWords, isRetryable } from '@/api/errors';
import { Notice, OfflineBanner, StepsLayout } from '@/components';
import { PlaceStep } from './place/PlaceStep';
import { PreviewStep } from './preview/PreviewStep';
import { STEPS, type StepName } from './stepOrder';
import { AboutStep } from './steps/AboutStep';
import { CategoryStep } from './steps/CategoryStep';
import { PhotoStep } from './steps/PhotoStep';
import { RestrictionsStep } from './steps/RestrictionsStep';
import { SpotsStep } from './steps/SpotsStep';
import { TimeStep } from './steps/TimeStep';
import type { HostingForm, StepProps } from './useHostingForm';

const VIEWS: Record<StepName, { question: string; Step: ComponentType<StepProps> }> = {
  category: { question: 'What kind of activity?', Step: CategoryStep },
  about: { question: 'What is the plan?', Step: AboutStep },
  time: { question: 'When is it?', Step: TimeStep },
  place: { question: 'Where do you meet?', Step: PlaceStep },
  spots: { question: 'How many spots?', Step: SpotsStep },
  restrictions: { question: 'Who can join?', Step: RestrictionsStep },
  photo: { question: 'Show what it is like', Step: PhotoStep },
  preview: { question: 'Is this right?', Step: PreviewStep },
};

function nextLabel({ step, draft, returnsToPreview }: HostingForm) {
  if (returnsToPreview) return 'Preview';
  const limits = [...draft.ageGroups, ...draft.genders, ...draft.languages];
  const skips = step === 'photo' ? !draft.photoUrl : step === 'restrictions' && limits.length === 0;
  return skips ? 'Skip' : 'Next';
}

/** All that follows Spots is optional. */
const hasShortcut = ({ step, returnsToPreview }: HostingForm) =>
  !returnsToPreview && (step === 'spots' || step === 'restrictions');

interface Props extends StepProps {
  title: string;
  onClose: () => void;
  submit: {
    label: string;
    busy: boolean;
    disabled?: boolean;
    error: Error | null;
    submit: () => void;
  };
  above?: ReactNode;
  below?: ReactNode;
}

export function HostingSteps({ form, title, onClose, submit, above, below }: Props) {
  const { step, photo, lookUp } = form;
  const { question, Step } = VIEWS[step];
  const online = useOnline();
  const last = step === 'preview';
  const failure =
    submit.error && isRetryable(submit.error)
      ? `${failureInWords(submit.error)} Nothing that you entered is lost.`
      : form.refusal;

  const next = last
    ? {
        label: submit.label,
        onPress: submit.submit,
        busy: submit.busy || photo.uploading || lookUp.busy,
        disabled: submit.disabled || !online,
      }
    : {
        label: nextLabel(form),
        onPress: form.next,
        busy: step === 'photo' ? photo.uploading : step === 'place' && lookUp.busy,
      };

  return (
    <StepsLayout
      {...{ title, question, onClose, next }}
      step={STEPS.indexOf(step) + 1}
      stepCount={STEPS.length}
      onBack={form.back}
      shortcut={hasShortcut(form) ? { label: 'Preview', onPress: form.toPreview } : undefined}
    >
      <OfflineBanner
        message={`You can go on. “${submit.label}” works again when you are back online.`}
      />
      {last && online && failure && <Notice tone="danger" message={failure} />}
      {above}
      <Step form={form} />
      {below}
    </StepsLayout>
  );
}
