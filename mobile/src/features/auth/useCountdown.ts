// Whole seconds until a moment. It reads the clock, so time in the background counts too.
import { useSyncExternalStore } from 'react';

function everyTick(listener: () => void) {
  const timer = setInterval(listener, 250);
  return () => clearInterval(timer);
}

export const inSeconds = (seconds: number) => Date.now() + seconds * 1000;

export const useCountdown = (until: number) =>
  useSyncExternalStore(everyTick, () => Math.max(0, Math.ceil((until - Date.now()) / 1000)));

/** "14:05". */
export const formatCountdown = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
