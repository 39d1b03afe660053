// The one kind of error that a call to the server throws. Its message can be shown to a person.
import type { ErrorBody } from '@nearby/core';
import type { AxiosError } from 'axios';

export class ApiError extends Error {
  /** 0 when no answer came; the code is then `timeout` or `unreachable`. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly retryAfterSec: number | undefined;

  constructor(status: number, { code, message, fields = {}, retryAfterSec }: ErrorBody['error']) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.retryAfterSec = retryAfterSec;
  }
}

/** Whether the same request may well succeed if it is sent again. */
export const isRetryable = (error: unknown) =>
  error instanceof ApiError && (error.status === 0 || error.status >= 500);

const TIMEOUT = { code: 'timeout', message: 'The server took too long to answer.' };
const UNREACHABLE = {
  code: 'unreachable',
  message: 'The server cannot be reached. Check your connection.',
};
const UNEXPLAINED = { code: 'server_error', message: 'Something went wrong on the server.' };

export function toApiError({ response, code }: AxiosError<Partial<ErrorBody> | null>) {
  if (!response) return new ApiError(0, code === 'ETIMEDOUT' ? TIMEOUT : UNREACHABLE);
  // A proxy in front of the server answers in a shape of its own.
  const error = response.data?.error;
  return new ApiError(response.status, error?.message ? error : UNEXPLAINED);
}

/** Stands in for an answer that came after its sign-in had ended. It is never shown. */
export const SIGN_IN_OVER = new ApiError(401, {
  code: 'signed_out',
  message: 'You have signed out.',
});

export const hasCode = (error: unknown, ...codes: string[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

/** The server itself said nothing, so it may have done what it was asked. */
export const isUnanswered = (error: unknown): error is ApiError =>
  hasCode(error, TIMEOUT.code, UNREACHABLE.code, UNEXPLAINED.code);

export const unconfirmed = ({ message }: Error) =>
  new ApiError(0, {
    code: 'unconfirmed',
    message: `${message} This may have gone through all the same.`,
  });

/** For a form that stays open after a failure. */
export function failureInWords(error: Error) {
  if (!isRetryable(error)) return error.message;
  return hasCode(error, 'unconfirmed') ? 'Not confirmed yet.' : 'Not sent yet.';
}

/** Null for what is gone or hidden. A proxy's own 404 has another code, and rejects. */
export const unlessGone = <Answer>(answer: Promise<Answer>) =>
  answer.catch((error: unknown) => {
    if (hasCode(error, 'not_found')) return null;
    throw error;
  });
