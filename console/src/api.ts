// Calls to the server. They resolve to the answer's body, or throw a message for the moderator.
import type { ErrorBody } from '@nearby/core';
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

async function send<Body>(method: string, path: string, body?: object): Promise<Body> {
  const { token } = currentSession();
  const response = await fetch(path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => {
    throw new ApiError('unreachable', 'The server cannot be reached. Check your connection.');
  });
  if (response.ok) return response.status === 204 ? (undefined as Body) : response.json();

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

export const get = <Body>(path: string) => send<Body>('GET', path);

export const post = <Body>(path: string, body: object = {}) => send<Body>('POST', path, body);

/** The tab forgets the token whether or not the server hears of it. */
export function signOut(endedBecause?: string) {
  post('/auth/sign-out').catch(() => undefined);
  setSession({ token: null, endedBecause });
}
