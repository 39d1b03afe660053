// Reads a whole number in any script's digits. Null for anything else, which is never guessed at.
import { toAsciiDigits } from '@nearby/core';

export function wholeNumber(typed: string) {
  const digits = toAsciiDigits(typed).trim();
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}
