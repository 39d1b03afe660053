// Runs a write for a screen: once however often it is tapped, and only within its own sign-in.
import { useMutation, useMutationState, type Mutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { toast } from '@/device/toast';
import { currentSignIn } from '@/store/session';
import { isRetryable } from './errors';
import { queryClient } from './queryClient';
import { perform, type Write } from './write';

interface Reactions<Input, Answer> {
  /** Called even if the screen has closed, but never after a sign-out. */
  onDone?: (answer: Answer, input: Input) => void;
  /** For a failure that sending again cannot mend. Left out, a toast shows its message. */
  onRefused?: (error: Error, input: Input) => void;
}

const pending = ({ name }: { name: string }) =>
  ({ mutationKey: [name], status: 'pending' }) as const;

const inputOf = <Input>({ state }: Mutation) => state.variables as Input;

/** What is being sent, from this screen or any other. */
export const useUnderWay = <Input, Answer>(write: Write<Input, Answer>) =>
  useMutationState({ filters: pending(write), select: inputOf<Input> });

export const underWay = <Input, Answer>(write: Write<Input, Answer>) =>
  queryClient
    .getMutationCache()
    .findAll(pending(write))
    .map(inputOf<Input>);

type Run<Input> = (input: Input) => void;

function useSending<Input, Answer>(
  write: Write<Input, Answer>,
  { onDone, onRefused }: Reactions<Input, Answer>,
  offerRetry: (message: string, run: Run<Input>, input: Input) => void,
) {
  const [signIn] = useState(currentSignIn);
  const { mutate, reset, error, status } = useMutation({
    mutationKey: [write.name],
    mutationFn: (input: Input) => perform(write, input),
    onSuccess(answer, input) {
      if (!signIn.isOver()) onDone?.(answer, input);
    },
    onError(failure, input) {
      if (signIn.isOver()) return;
      if (isRetryable(failure)) offerRetry(failure.message, run, input);
      else if (onRefused) onRefused(failure, input);
      else toast.error(failure.message);
    },
  });

  function run(input: Input) {
    if (signIn.isOver()) return;
    const subject = write.subject?.(input);
    if (!underWay(write).some((other) => write.subject?.(other) === subject)) mutate(input);
  }

  const sending = useUnderWay(write);
  return { run, reset, error, status, underWay: sending, busy: sending.length > 0 };
}

/** For a command, such as Join. Retry repeats it. */
export function useWrite<Input, Answer>(
  write: Write<Input, Answer>,
  reactions: Reactions<Input, Answer> = {},
) {
  return useSending(write, reactions, (message, run, input) =>
    toast.retry(message, () => run(input)),
  );
}

/**
 * For a form. `submit` and Retry both send what `readForm` gives at that moment, or nothing if it
 * gives undefined. Retry goes when the form closes.
 */
export function useFormWrite<Input, Answer>(
  write: Write<Input, Answer>,
  readForm: () => NoInfer<Input> | undefined,
  reactions: Reactions<Input, Answer> = {},
) {
  const form = useRef<{ withdrawRetry?: () => void }>(null);
  useEffect(() => {
    form.current = {};
    return () => {
      form.current?.withdrawRetry?.();
      form.current = null;
    };
  }, []);

  const sendForm = useLatestCallback((run: Run<Input>) => {
    form.current?.withdrawRetry?.();
    const input = readForm();
    if (input !== undefined) run(input);
  });
  const { run, ...state } = useSending(write, reactions, (message, runAgain) => {
    if (form.current) form.current.withdrawRetry = toast.retry(message, () => sendForm(runAgain));
    else toast.error(message);
  });
  const reset = useLatestCallback(() => {
    form.current?.withdrawRetry?.();
    state.reset();
  });
  return { ...state, reset, submit: () => sendForm(run) };
}
