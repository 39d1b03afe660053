// The controller of an edit. It keeps only what the host touched, laid over the latest activity.
import {
  draftOf,
  editBetween,
  hasStarted,
  type ActivityDetail,
  type ActivityDraft,
  type Scope,
} from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { hasCode } from '@/api/errors';
import { useFormWrite } from '@/api/useWrite';
import { confirm, toast } from '@/components';
import { editActivity } from '@/data/hosting';
import { useReader } from '@/device/clock';
import { haptics } from '@/device/haptics';
import type { StackNavigation } from '@/navigation/screens';
import { isEmpty } from '@/store/edits';
import { changeEdit, discardChanges, editOf, keepUnsaved, useEdit } from './activityEdits';
import type { Progress } from './stepOrder';
import { useHostingForm } from './useHostingForm';

export function useEditActivity(saved: ActivityDetail) {
  const { id } = saved;
  const touched = useEdit(id);
  const [progress, setProgress] = useState<Progress>({ step: 'preview', returnTo: null });
  const navigation = useNavigation<StackNavigation>();
  const started = useReader(({ now }) => hasStarted(saved, now));
  const base = draftOf(saved);
  const allowed = (edit: Partial<ActivityDraft>) =>
    started ? { description: edit.description ?? base.description } : edit;

  const draft = { ...base, ...allowed(touched) };
  const [chosenScope, setScope] = useState<Scope>();
  const fixedBecause =
    draft.repeat === saved.repeat ? undefined : 'You are changing how it repeats.';
  const scope = fixedBecause ? 'following' : chosenScope;

  const form = useHostingForm({
    saved,
    scope,
    draft,
    update: (change) => changeEdit(id, change({ ...base, ...editOf(id) })),
    progress: started && progress.step !== 'about' ? { step: 'preview', returnTo: null } : progress,
    setProgress,
  });
  const { fields } = form.check;
  const changed = !fields || !isEmpty(editBetween(saved, fields)) || form.photo.uploading;

  // The swipe back on iOS would discard changes without asking.
  useEffect(() => navigation.setOptions({ gestureEnabled: !changed }), [navigation, changed]);

  const leave = () => navigation.popTo('Activity', { id: saved.id });

  function readEdit() {
    const checked = form.next();
    return checked && { id, scope, edit: editBetween(saved, checked) };
  }

  const save = useFormWrite(editActivity, readEdit, {
    onRefused: form.showRefusal,
    onDone(activity) {
      haptics.success();
      if (keepUnsaved(activity, allowed(editOf(id)))) {
        toast.info('Saved, apart from what you changed meanwhile.');
      } else {
        toast.success('Your changes are saved.');
        if (navigation.isFocused()) leave();
      }
    },
  });
  const busy = save.underWay.some((other) => other.id === id);

  async function close() {
    // A save that is under way cannot be taken back, and says how it ends.
    if (busy) return leave();
    const discard =
      !changed ||
      (await confirm({
        title: 'Discard your changes?',
        message: hasCode(save.error, 'unconfirmed')
          ? 'Your last save may have gone through. Check the activity afterwards.'
          : 'The activity stays as it was.',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (!discard) return;
    discardChanges(id);
    leave();
  }

  return {
    form,
    started,
    dates: { scope, fixedBecause, onChange: setScope },
    close: () => void close(),
    submit: { ...save, label: 'Save changes', busy, disabled: !changed },
  };
}
