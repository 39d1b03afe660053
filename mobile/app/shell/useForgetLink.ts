// A link serves one sign-in, so the next person starts on Discover.
import { useEffect } from 'react';
import { forgetLink } from '@/device/links';
import { useSession } from '@/store/session';

/** It is left to the next by an unfinished setup, or a saved session that the server refuses. */
export function useForgetLink(sessionChecked: boolean) {
  useEffect(
    () =>
      useSession.subscribe(({ token, endedBecause }, before) => {
        if (before.me?.isNew) return;
        if (!token && (sessionChecked || !endedBecause)) forgetLink();
      }),
    [sessionChecked],
  );
}
