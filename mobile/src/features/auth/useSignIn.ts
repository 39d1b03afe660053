// Signing in: ask for a code, then send it back.
import { digitsOnly, LIMITS, readPhone, verifyCodeSchema } from '@nearby/core';
import { useRef, useState } from 'react';
import { hasCode } from '@/api/errors';
import { useFormWrite } from '@/api/useWrite';
import { toast } from '@/components';
import { sendCode, verifyCode } from '@/data/account';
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
  const [code, showCode] = useState('');
  // The last digit sends the code before it has been drawn.
  const latestCode = useRef('');
  const [challenge, setChallenge] = useState<Challenge>();
  const [error, setError] = useState<string>();

  function setCode(digits: string) {
    latestCode.current = digits;
    showCode(digits);
  }

  function askForCode(phone: string, resendAfterSec: number, lockedSec = 0) {
    setChallenge({ phone, resendAt: inSeconds(resendAfterSec), lockedUntil: inSeconds(lockedSec) });
    setCode('');
    setError(undefined);
  }

  function showRefusal(cause: Error, phone: string) {
    setCode('');
    setError(cause.message);
    if (hasCode(cause, 'locked')) askForCode(phone, cause.retryAfterSec ?? 0, cause.retryAfterSec);
    // A sign-in whose answer was lost has used up the code, and ended the wait for another.
    if (hasCode(cause, 'code_expired')) setChallenge({ phone, resendAt: 0, lockedUntil: 0 });
  }

  function readNumber() {
    const reading = readPhone(typed, chosenCountry);
    if (reading.ok) return reading.e164;
    setError(reading.message);
    return undefined;
  }

  const sending = useFormWrite(sendCode, readNumber, {
    onDone({ phone, resendAfterSec }) {
      if (challenge) toast.success('A new code is on its way.');
      askForCode(phone, resendAfterSec);
    },
    onRefused: showRefusal,
  });

  function readCode() {
    const answer = verifyCodeSchema.safeParse({
      phone: challenge?.phone,
      code: latestCode.current,
    });
    setError(answer.error?.issues[0]?.message);
    return answer.data;
  }

  const verifying = useFormWrite(verifyCode, readCode, {
    onRefused: (cause, { phone }) => showRefusal(cause, phone),
  });

  return {
    country: countryOf(typed, chosenCountry),
    typed,
    code,
    challenge,
    error,
    sending: sending.busy,
    verifying: verifying.busy,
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
    submitPhone: sending.submit,
    typeCode(text: string) {
      const digits = digitsOnly(text).slice(0, LIMITS.code.length);
      setCode(digits);
      setError(undefined);
      if (digits.length === LIMITS.code.length && digits !== code) verifying.submit();
    },
    submitCode: verifying.submit,
    resend: sending.submit,
    changeNumber() {
      setChallenge(undefined);
      setError(undefined);
    },
  };
}

export type SignIn = ReturnType<typeof useSignIn>;
