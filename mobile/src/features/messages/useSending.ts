// Sending in one thread. Text is always somewhere: in the field, among the unsent, or in the thread.
import { newMessageSchema, type Message } from '@nearby/core';
import { useEffect, useState } from 'react';
import { hasCode } from '@/api/errors';
import { useWrite } from '@/api/useWrite';
import { toast } from '@/components';
import { useJustChanged } from '@/components/useJustChanged';
import { sendMessage, type Outgoing } from '@/data/messages';
import { randomId } from '@/device/randomId';
import { draftOf, dropUnsent, keepUnsent, setDraft, useOutbox } from './outbox';

const problemWith = (text: string) =>
  newMessageSchema.safeParse({ text }).error?.issues[0]?.message;

export function useSending(activityId: string, messages: Message[] = []) {
  const [refusal, setRefusal] = useState<string>();
  const [last, setLast] = useState<Outgoing>();
  const wasJustSent = useJustChanged(last);

  const { run, underWay } = useWrite(sendMessage, {
    onDone: (_, sent) => dropUnsent(sent),
    onRefused(error, sent) {
      setRefusal(error.message);
      const goesBack = hasCode(error, 'invalid', 'too_many_messages') && !draftOf(activityId);
      if (goesBack) setDraft(activityId, sent.text);
      if (goesBack || hasCode(error, 'message_deleted')) dropUnsent(sent);
    },
  });

  // The thread can show a message whose answer is still to come, or never came.
  const kept = useOutbox((outbox) => outbox.unsent).filter((one) => one.activityId === activityId);
  const arrived = kept.filter(({ key }) => messages.some((message) => message.key === key));
  useEffect(() => arrived.forEach(dropUnsent), [arrived]);

  /** Tells whether the text was taken. */
  function send(text: string) {
    const isSecondTap = wasJustSent && (text === '' || text === last?.text);
    if (isSecondTap) return false;
    const problem = problemWith(text);
    setRefusal(problem);
    if (problem) return false;
    const message = { activityId, text: text.trim(), key: randomId() };
    keepUnsent(message);
    setLast(message);
    run(message);
    return true;
  }

  return {
    activityId,
    refusal,
    unsent: kept
      .filter((one) => !arrived.includes(one))
      .map((one) => ({ ...one, isSending: underWay.some(({ key }) => key === one.key) })),
    type(text: string) {
      setRefusal(undefined);
      setDraft(activityId, text);
    },
    send,
    sendDraft() {
      if (send(draftOf(activityId))) setDraft(activityId, '');
    },
    retry(message: Outgoing) {
      toast.hide();
      setRefusal(undefined);
      run(message);
    },
    discard(message: Outgoing) {
      // Its Retry would send it after all.
      toast.hide();
      dropUnsent(message);
    },
  };
}

export type Sending = ReturnType<typeof useSending>;
export type Unsent = Sending['unsent'][number];
