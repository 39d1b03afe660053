// A button that appears where another was just tapped is `held`, or it would take the second tap.
import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 500;

/** Whether the value changed so lately that a tap may have been meant for what was there before. */
export function useJustChanged(value: unknown) {
  const [last, setLast] = useState({ value, isFresh: false });
  if (last.value !== value) setLast({ value, isFresh: true });
  useEffect(() => {
    if (!last.isFresh) return;
    const timer = setTimeout(() => setLast({ ...last, isFresh: false }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [last]);
  return last.isFresh;
}
