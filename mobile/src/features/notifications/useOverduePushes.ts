// An open app does not depend on the operator's relay: it knows when a push should have come.
import type { Notification } from '@nearby/core';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useSocketEvent } from '@/api/socket';
import { config } from '@/config';

const PUSH_OVERDUE_MS = 5000;

/** Only while the app stays in front, since otherwise the system may have shown the push. */
export function useOverduePushes(onOverdue: (entry: Notification) => void) {
  const stay = useRef({ since: 0, timers: [] as ReturnType<typeof setTimeout>[] });

  useEffect(() => {
    function startAgain() {
      stay.current.timers.forEach(clearTimeout);
      stay.current = { since: Date.now(), timers: [] };
    }
    startAgain();
    const stop = focusManager.subscribe(startAgain);
    return () => {
      stop();
      startAgain();
    };
  }, []);

  useSocketEvent('notification.created', (entry) => {
    // A socket hands over late what it got while the app was suspended.
    const beganInFront =
      focusManager.isFocused() && Date.parse(entry.createdAt) >= stay.current.since;
    if (config.remotePush && beganInFront && !entry.read) {
      stay.current.timers.push(setTimeout(() => onOverdue(entry), PUSH_OVERDUE_MS));
    }
  });
}
