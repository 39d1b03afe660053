// The moderator's token. It is kept for this tab only, apart from the app's on the same origin.
import { useSyncExternalStore } from 'react';
import { queryClient } from './queryClient';

const TOKEN_KEY = 'nearby.console.token';

interface Session {
  token: string | null;
  /** Why the last session ended, unless the moderator ended it. */
  endedBecause?: string;
}

let session: Session = { token: sessionStorage.getItem(TOKEN_KEY) };
const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const currentSession = () => session;

export const useSession = () => useSyncExternalStore(subscribe, currentSession);

export function setSession(next: Session) {
  session = next;
  if (next.token) sessionStorage.setItem(TOKEN_KEY, next.token);
  else sessionStorage.removeItem(TOKEN_KEY);
  queryClient.clear();
  listeners.forEach((listener) => listener());
}
