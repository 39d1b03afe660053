// Signing in: ask for a code, then send it back.
import {
  digitsOnly,
  LIMITS,
  readPhone,
  verifyCodeSchema,
  type CodeSent,
  type SignedIn,
} from '@nearby/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '@/api/client';
import { ApiError, isRetryable } from '@/api/errors';
import { toast } from '@/components';
import { beginSession } from '@/store/session';
import { deviceCountry } from './countries';
import { countryOf } from './phoneMask';
import { inSeconds } from './useCountdown';

/** A number that has been sent a code. */
export interface Challenge {
  phone: string;
  resendAt: number;
  lockedUntil: number;
}

export function useSignIn() {
  const [chosenCountry, setCountry] = useState(deviceCountry);
  const [typed, setTyped] = useState('');
  const [code, setCode] = useState('');
  const [challenge, setChallenge] = useState<Challenge>();
  const [error, setError] = useState<string>();

  function askForCode(phone: string, resendAfterSec: number, lockedSec = 0) {
    setChallenge({ phone, resendAt: inSeconds(resendAfterSec), lockedUntil: inSeconds(lockedSec) });
    setCode('');
    setError(undefined);
  }

  function showRefusal(cause: Error, phone: string) {
    if (!(cause instanceof ApiError) || isRetryable(cause)) return;
    const wait = cause.retryAfterSec ?? 0;
    if (cause.code === 'locked') askForCode(phone, wait, wait);
    // The code that was sent a moment ago is still good.
    else if (cause.code === 'resend_wait') askForCode(phone, wait);
    else setError(cause.message);
  }

  const sendCode = useMutation({
    mutationFn: (phone: string) => api.post<CodeSent>('/auth/phone', { phone }),
    meta: { inlineErrors: true },
    onSuccess({ phone, resendAfterSec }) {
      if (challenge) toast.success('A new code is on its way.');
      askForCode(phone, resendAfterSec);
    },
    onError: showRefusal,
  });

  const verify = useMutation({
    mutationFn: (answer: { phone: string; code: string }) =>
      api.post<SignedIn>('/auth/verify', answer),
    meta: { inlineErrors: true },
    onSuccess: ({ token }) => beginSession(token),
    onError(cause, { phone }) {
      if (!isRetryable(cause)) setCode('');
      showRefusal(cause, phone);
    },
  });

  function submitCode(digits: string) {
    if (verify.isPending) return;
    const answer = verifyCodeSchema.safeParse({ phone: challenge?.phone, code: digits });
    if (answer.success) verify.mutate(answer.data);
    else setError(answer.error.issues[0]?.message);
  }

  return {
    country: countryOf(typed, chosenCountry),
    typed,
    code,
    challenge,
    error,
    sending: sendCode.isPending,
    verifying: verify.isPending,
    setCountry(country: typeof chosenCountry) {
      // A number that names another country would override the choice.
      if (countryOf(typed, country) !== country) setTyped('');
      setCountry(country);
      setError(undefined);
    },
    typePhone(text: string) {
      setTyped(text);
      setError(undefined);
    },
    submitPhone() {
      const reading = readPhone(typed, chosenCountry);
      if (!reading.ok) setError(reading.message);
      else if (!sendCode.isPending) sendCode.mutate(reading.e164);
    },
    typeCode(text: string) {
      const digits = digitsOnly(text).slice(0, LIMITS.code.length);
      setCode(digits);
      setError(undefined);
      if (digits.length === LIMITS.code.length && digits !== code) submitCode(digits);
    },
    submitCode: () => submitCode(code),
    resend: () => challenge && sendCode.mutate(challenge.phone),
    changeNumber() {
      setChallenge(undefined);
      setError(undefined);
    },
  };
}

export type SignIn = ReturnType<typeof useSignIn>;
