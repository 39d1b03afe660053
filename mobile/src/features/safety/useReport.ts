// The report sheet's state: open or closed, being sent, failed or sent.
import type { Activity, BlockedPerson } from '@nearby/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { api } from '@/api/client';
import { isRetryable } from '@/api/errors';
import { confirm } from '@/components';
import { haptics } from '@/device/haptics';
import { discardDraft, draftOf, noteProblem } from './reportDrafts';

/** With an activity, that is what is reported, and `person` is its host. */
export function useReport(person: BlockedPerson, activity?: Activity) {
  const targetId = (activity ?? person).id;
  const [open, setOpen] = useState(false);
  const [tried, setTried] = useState(false);
  const send = useMutation({
    // Read as it runs, so that Retry sends what the form holds by then.
    mutationFn: () =>
      api.post('/reports', {
        targetType: activity ? 'activity' : 'user',
        targetId,
        ...draftOf(targetId),
      }),
    meta: { inlineErrors: true },
    onSuccess() {
      haptics.success();
      discardDraft(targetId);
    },
  });

  async function cancel() {
    const agreed =
      !draftOf(targetId).note.trim() ||
      (await confirm({
        title: 'Discard this report?',
        message: 'Your note has not been sent.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep writing',
        destructive: true,
      }));
    if (!agreed) return;
    setOpen(false);
    discardDraft(targetId);
  }

  const { error } = send;
  return {
    person,
    activity,
    targetId,
    open,
    tried,
    sending: send.isPending,
    sent: send.isSuccess,
    failure:
      error && `${isRetryable(error) ? 'Not sent yet.' : error.message} What you wrote is kept.`,
    start() {
      if (!send.isPending) send.reset();
      setTried(false);
      setOpen(true);
    },
    /** Keeps the draft for the next time. */
    close: () => setOpen(false),
    cancel: () => void cancel(),
    submit() {
      const { reason, note } = draftOf(targetId);
      Keyboard.dismiss();
      setTried(true);
      if (reason && !noteProblem(note)) send.mutate();
    },
  };
}

export type ReportController = ReturnType<typeof useReport>;
