// Calls to the server. They resolve to the answer's body, or throw a message for the moderator.
import {
  requestLine,
  type AnyInput,
  type CallAnswer,
  type CallArguments,
  type CallName,
  type ErrorBody,
} from '@nearby/core';
import { currentSession, setSession } from './session';

const TIMEOUT_MS = 15_000;

const REFUSED_ACCESS: Record<string, string> = {
  unauthorized: 'Please sign in again.',
  moderators_only: 'This account is not a moderator. Ask whoever runs this server for the role.',
  profile_required:
    'This number has no profile yet. Set one up in the app, then ask whoever runs this server for the moderator role.',
};

export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

function exchange(token: string | null, name: CallName, input: AnyInput = {}) {
  const { method, url } = requestLine(name, input);
  const { body } = input;
  return fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => {
    throw new ApiError('unreachable', 'The server cannot be reached. Check your connection.');
  });
}

export async function call<Name extends CallName>(
  name: Name,
  ...[input]: CallArguments<Name>
): Promise<CallAnswer<Name>> {
  const { token } = currentSession();
  const response = await exchange(token, name, input);
  if (response.ok) return JSON.parse((await response.text()) || 'null');

  // A proxy in front of the server answers in a shape of its own.
  const answer: Partial<ErrorBody> | null = await response.json().catch(() => null);
  const { code = 'server_error', message = 'Something went wrong on the server.' } =
    answer?.error ?? {};
  if (token && token === currentSession().token) {
    const endedBecause = REFUSED_ACCESS[code] ?? (response.status === 401 && message);
    if (endedBecause) signOut(endedBecause);
  }
  throw new ApiError(code, message);
}

const SIGNED_OUT = 'nearby.console.signedOut.';

/** A token that was signed out offline is kept, beyond its tab, until the server has ended it. */
function endSignedOutTokens() {
  for (const key of Object.keys(localStorage).filter((name) => name.startsWith(SIGNED_OUT))) {
    exchange(key.slice(SIGNED_OUT.length), 'POST /auth/sign-out').then(
      ({ ok, status }) => (ok || status === 401) && localStorage.removeItem(key),
      () => undefined,
    );
  }
}

endSignedOutTokens();
addEventListener('online', endSignedOutTokens);

export function signOut(endedBecause?: string) {
  localStorage.setItem(SIGNED_OUT + currentSession().token, '');
  endSignedOutTokens();
  setSession({ token: null, endedBecause });
}
