// The controller of an edit. It keeps only what the host touched, laid over the latest activity.
import {
  draftOf,
  editBetween,
  hasStarted,
  type ActivityDetail,
  type ActivityDraft,
  type ActivityEdit,
  type ActivityFields,
} from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { confirm, toast } from '@/components';
import { useReader } from '@/device/clock';
import { haptics } from '@/device/haptics';
import { refreshActivity, storeActivity } from '@/features/activity/activityCache';
import type { StackNavigation } from '@/navigation/screens';
import { editActivity } from './hostingApi';
import type { Progress } from './stepOrder';
import { useHostingForm } from './useHostingForm';

export function useEditActivity(saved: ActivityDetail) {
  const [touched, setTouched] = useState<Partial<ActivityDraft>>({});
  const [progress, setProgress] = useState<Progress>({ step: 'preview', returnTo: null });
  const navigation = useNavigation<StackNavigation>();
  const started = useReader(({ now }) => hasStarted(saved, now));
  const base = draftOf(saved);

  const form = useHostingForm({
    saved,
    draft: started
      ? { ...base, description: touched.description ?? base.description }
      : { ...base, ...touched },
    update: (change) =>
      setTouched((earlier) => ({ ...earlier, ...change({ ...base, ...earlier }) })),
    progress: started && progress.step !== 'about' ? { step: 'preview', returnTo: null } : progress,
    setProgress,
  });
  const { fields } = form.check;
  const changed = !fields || Object.keys(editBetween(saved, fields)).length > 0;

  // The swipe back on iOS would discard changes without asking.
  useEffect(() => navigation.setOptions({ gestureEnabled: !changed }), [navigation, changed]);

  const leave = () => navigation.popTo('Activity', { id: saved.id });

  const save = useMutation({
    mutationFn: (edit: ActivityEdit) => editActivity(saved.id, edit),
    meta: { inlineErrors: true },
    onError(error) {
      form.showRefusal(error);
      void refreshActivity(saved.id);
    },
    onSuccess(activity) {
      storeActivity(activity);
      haptics.success();
      toast.success('Your changes are saved.');
      if (navigation.isFocused()) leave();
    },
  });

  async function close() {
    const discard =
      !changed ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'The activity stays as it was.',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (discard) leave();
  }

  return {
    form,
    started,
    close: () => void close(),
    submit: {
      label: 'Save changes',
      busy: save.isPending,
      disabled: !changed,
      send: (checked: ActivityFields) => save.mutate(editBetween(saved, checked)),
    },
  };
}
