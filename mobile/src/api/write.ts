// The one way to change anything on the server. It finds out what happened before it says so.
import { onlineManager } from '@tanstack/react-query';
import { currentSignIn } from '@/store/session';
import { call } from './client';
import { isRetryable, isUnanswered, unconfirmed } from './errors';

export interface Write<Input, Answer> {
  /** The name that it is exported under. */
  name: string;
  /** What it acts on. While one is under way, another on the same subject is ignored. */
  subject?: (input: Input) => string;
  send: (input: Input, server: typeof call) => Promise<Answer>;
  /**
   * What to do when the answer is lost: a function that reads whether it went through, and resolves
   * to the answer or to false; `resend` where nothing can be read and a repeat is harmless; null
   * where the write is of no use without its answer.
   */
  findOut: ((input: Input) => Promise<NoInfer<Answer> | false>) | 'resend' | null;
  /** Puts the answer in the cache. */
  store?: (answer: Answer, input: Input) => unknown;
  /** After a failure, reads again whatever may be out of date. */
  reload?: (input: Input) => unknown;
}

export const defineWrite = <Input, Answer>(write: Write<Input, Answer>) => write;

async function outcomeOf<Input, Answer>({ send, findOut }: Write<Input, Answer>, input: Input) {
  const sentOffline = !onlineManager.isOnline();
  try {
    return await send(input, call);
  } catch (error) {
    if (!findOut || sentOffline || !isRetryable(error)) throw error;
    if (findOut === 'resend' && !isUnanswered(error)) throw error;
    const answer = await (findOut === 'resend' ? send(input, call) : findOut(input)).catch(() => {
      throw isUnanswered(error) ? unconfirmed(error) : error;
    });
    if (answer === false) throw error;
    return answer;
  }
}

/** Screens use `useWrite`, which also tells the person. */
export async function perform<Input, Answer>(write: Write<Input, Answer>, input: Input) {
  const { isOver } = currentSignIn();
  try {
    const answer = await outcomeOf(write, input);
    await write.store?.(answer, input);
    return answer;
  } catch (error) {
    if (!isOver()) write.reload?.(input);
    throw error;
  }
}
