// The calls that refresh and end a session.
import type { OwnUser } from '@nearby/core';
import { endSession, setMe, useSession } from '@/store/session';
import { api } from './client';

export async function refreshMe() {
  const { token } = useSession.getState();
  const me = await api.get<OwnUser>('/me');
  if (token === useSession.getState().token) await setMe(me);
  return me;
}

/** Works offline too: the device forgets the token whether or not the server hears of it. */
export async function signOut() {
  api.post('/auth/sign-out').catch(() => undefined);
  await endSession();
}

export async function deleteAccount() {
  await api.delete('/me');
  await endSession();
}
