// Signing in: ask for a code, then send it back.
import { cleanPhone } from '@nearby/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiError, call } from '../api';
import { setSession } from '../session';

export function useSignIn() {
  const [phone, setPhone] = useState('');
  const [code, setCode] = useState('');
  const [sentTo, setSentTo] = useState<string>();

  async function sendCode() {
    try {
      await call('POST /auth/phone', { body: { phone } });
    } catch (error) {
      // The code that was sent a moment ago is still good.
      if (!(error instanceof ApiError && error.code === 'resend_wait')) throw error;
    }
    setSentTo(cleanPhone(phone));
  }

  async function verify() {
    const { token } = await call('POST /auth/verify', { body: { phone, code } });
    setSession({ token });
  }

  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: sentTo ? verify : sendCode,
  });

  return {
    phone,
    code,
    sentTo,
    error: error?.message,
    busy: isPending,
    setPhone,
    setCode,
    submit: () => mutate(),
    startAgain() {
      reset();
      setCode('');
      setSentTo(undefined);
    },
  };
}
