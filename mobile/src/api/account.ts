// The calls that refresh and end a session.
import type { OwnUser } from '@nearby/core';
import { router } from 'expo-router';
import { endSession, setMe, useSession } from '@/store/session';
import { api } from './client';

export async function refreshMe() {
  const { token } = useSession.getState();
  const me = await api.get<OwnUser>('/me');
  if (token === useSession.getState().token) await setMe(me);
  return me;
}

async function leaveAccount() {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
  await endSession();
}

/** Works offline too: the device forgets the token whether or not the server hears of it. */
export async function signOut() {
  api.post('/auth/sign-out').catch(() => undefined);
  await leaveAccount();
}

export async function deleteAccount() {
  await api.delete('/me');
  await leaveAccount();
}
