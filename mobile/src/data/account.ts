// The person's own account: signing in and out, their profile, and deleting it.
import type { CodeSent, OwnUser, Profile, ProfileEdit, SignedIn, VerifyCode } from '@nearby/core';
import { queryOptions } from '@tanstack/react-query';
import { read } from '@/api/client';
import { hasCode } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { endToken } from '@/api/signOuts';
import { defineWrite } from '@/api/write';
import { differing, isEmpty } from '@/store/edits';
import {
  ACCOUNT_DELETED,
  beginSession,
  currentSignIn,
  endSession,
  readSavedSession,
  saveMe,
  useSession,
} from '@/store/session';
import { openSavedQueries } from './savedQueries';

/** Reads the saved session, once, and with it the lists that its screens paint from. */
export async function restoreSession() {
  if (useSession.getState().restored) return;
  const { leftBehind, ...saved } = await readSavedSession();
  if (leftBehind) await endToken(leftBehind);
  if (saved.me) await openSavedQueries(saved.me.id);
  useSession.setState({ ...saved, restored: true });
}

async function setMe(me: OwnUser) {
  const { isOver } = currentSignIn();
  if (useSession.getState().me?.id !== me.id) await openSavedQueries(me.id);
  if (!isOver()) await saveMe(me);
}

export async function refreshMe(signal?: AbortSignal) {
  const me = await read('GET /me', { signal });
  await setMe(me);
  return me;
}

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: ({ signal }) => refreshMe(signal),
});

export const sendCode = defineWrite<string, CodeSent>({
  name: 'sendCode',
  send: (phone, call) =>
    call('POST /auth/phone', { body: { phone } }).catch((error: unknown) => {
      if (!hasCode(error, 'resend_wait')) throw error;
      // The code that was sent a moment ago is still good.
      return { phone, resendAfterSec: error.retryAfterSec ?? 0 };
    }),
  findOut: 'resend',
});

export const verifyCode = defineWrite<VerifyCode, SignedIn>({
  name: 'verifyCode',
  send: (body, call) => call('POST /auth/verify', { body }),
  findOut: null,
  store: ({ token }) => beginSession(token),
});

/** Works offline too: the server is told as soon as it can be reached. */
export async function signOut() {
  const { token } = useSession.getState();
  await Promise.all([token && endToken(token), endSession()]);
}

const profileWrite = {
  async findOut(sent: ProfileEdit) {
    const me = await read('GET /me');
    return isEmpty(differing<OwnUser>(sent, me)) && me;
  },
  async store(me: OwnUser) {
    // An answer still on its way would bring the old profile back.
    void queryClient.cancelQueries(meQuery);
    await setMe(me);
    // Names and photos show on activities, and the profile decides which can be joined.
    void queryClient.invalidateQueries();
  },
  reload: () => queryClient.invalidateQueries(meQuery),
};

export const createProfile = defineWrite<Profile, OwnUser>({
  name: 'createProfile',
  send: (body, call) => call('PUT /me', { body }),
  ...profileWrite,
});

export const editProfile = defineWrite<ProfileEdit, OwnUser>({
  name: 'editProfile',
  send: (body, call) => call('PATCH /me', { body }),
  ...profileWrite,
});

export const deleteAccount = defineWrite<null, null>({
  name: 'deleteAccount',
  send: (_, call) => call('DELETE /me'),
  // If the account is gone, its token is refused, now or once the network is back.
  async findOut() {
    useSession.setState({ expectedEnd: ACCOUNT_DELETED });
    await read('GET /me');
    useSession.setState({ expectedEnd: undefined });
    return false;
  },
  store: () => endSession(ACCOUNT_DELETED),
});
