// A value once it has stopped changing, so that typing or dragging does not ask at every step.
import { useEffect, useState } from 'react';

const PAUSE_MS = 150;

export function useSettled<Value extends string | number>(value: Value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), value ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
