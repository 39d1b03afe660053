// The report sheet's state: open or closed, being sent, failed or sent.
import type { Activity, BlockedPerson, Message } from '@nearby/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { failureInWords } from '@/api/errors';
import { useFormWrite } from '@/api/useWrite';
import { confirm } from '@/components';
import { sendReport } from '@/data/reports';
import { haptics } from '@/device/haptics';
import { draftOf, noteProblem, setDraft } from './reportDrafts';

interface Content {
  activity?: Activity;
  message?: Message;
}

/** With content, that is what is reported, and `person` is its host or author. */
export function useReport(person: BlockedPerson, { activity, message }: Content = {}) {
  const targetId = (activity ?? person).id;
  const draftId = message?.id ?? targetId;
  const [open, setOpen] = useState(false);
  const [tried, setTried] = useState(false);

  function readReport() {
    const { reason, note = '' } = draftOf(draftId);
    Keyboard.dismiss();
    setTried(true);
    if (!reason || noteProblem(note)) return undefined;
    const targetType = activity ? 'activity' : 'user';
    return { targetType, targetId, messageId: message?.id, reason, note } as const;
  }

  const { submit, reset, error, status, underWay } = useFormWrite(sendReport, readReport, {
    // The sheet shows `failure`.
    onRefused: () => undefined,
    onDone() {
      haptics.success();
      setDraft(draftId, {});
    },
  });
  const sending = underWay.some((report) => report.targetId === targetId);

  async function cancel() {
    const agreed =
      !draftOf(draftId).note?.trim() ||
      (await confirm({
        title: 'Discard this report?',
        message: 'Your note has not been sent.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep writing',
        destructive: true,
      }));
    if (!agreed) return;
    setOpen(false);
    setDraft(draftId, {});
  }

  return {
    person,
    activity,
    message,
    draftId,
    open,
    tried,
    sending,
    sent: status === 'success',
    failure: error && `${failureInWords(error)} What you wrote is kept.`,
    start() {
      if (!sending) reset();
      setTried(false);
      setOpen(true);
    },
    /** Keeps the draft for the next time. */
    close: () => setOpen(false),
    cancel: () => void cancel(),
    submit,
  };
}

export type ReportController = ReturnType<typeof useReport>;
