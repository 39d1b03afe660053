// The sign-in page: one card, which asks for the number and then for the code.
import { LIMITS } from '@nearby/core';
import type { ComponentProps } from 'react';
import { Button } from '../components/Button';
import { useSignIn } from './useSignIn';

interface FieldProps extends ComponentProps<'input'> {
  label: string;
  hint: string;
  error: string | undefined;
}

const Field = ({ label, hint, error, ...input }: FieldProps) => (
  <div className="field">
    <label htmlFor="answer">{label}</label>
    <input id="answer" aria-describedby="help" aria-invalid={!!error} autoFocus {...input} />
    <p id="help" role={error && 'alert'} className={error ? 'error' : 'muted'}>
      {error ?? hint}
    </p>
  </div>
);

export function SignIn({ endedBecause }: { endedBecause: string | undefined }) {
  const { phone, code, sentTo, error, busy, setPhone, setCode, submit, startAgain } = useSignIn();
  return (
    <main className="sign-in">
      <form
        className="card stack"
        onSubmit={(event) => {
          event.preventDefault();
          submit();
        }}
      >
        <h1>Nearby moderation</h1>
        {endedBecause && !sentTo && (
          <p role="alert" className="notice warning">
            {endedBecause}
          </p>
        )}
        {sentTo ? (
          <Field
            key="code"
            label={`${LIMITS.code.length}-digit code`}
            hint={`Sent to ${sentTo}.`}
            error={error}
            inputMode="numeric"
            autoComplete="one-time-code"
            value={code}
            onChange={(event) => setCode(event.target.value)}
          />
        ) : (
          <Field
            key="phone"
            label="Phone number"
            hint="The one you use in the app, with + and its country code."
            error={error}
            type="tel"
            autoComplete="tel"
            value={phone}
            onChange={(event) => setPhone(event.target.value)}
          />
        )}
        <Button type="submit" look="primary" disabled={busy}>
          {sentTo ? 'Sign in' : 'Send code'}
        </Button>
        {sentTo && (
          <Button look="plain" disabled={busy} onClick={startAgain}>
            New code or other number
          </Button>
        )}
      </form>
    </main>
  );
}
