// A link serves one sign-in, so the next person starts on Discover.
import { useEffect } from 'react';
import { forgetLink } from '@/device/links';
import { useSession } from '@/store/session';

/** A saved session that the server refuses at its first check leaves the link to the next. */
export function useForgetLink(sessionChecked: boolean) {
  useEffect(
    () =>
      useSession.subscribe(({ token, endedBecause }) => {
        if (!token && (sessionChecked || !endedBecause)) forgetLink();
      }),
    [sessionChecked],
  );
}
