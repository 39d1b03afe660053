// Keeps the keyboard's focus inside a dialog, closes it on Escape, and then hands the focus back.
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { UseDialogKeys } from './dialogKeys';

const isInDialog = (target: EventTarget | null) =>
  target instanceof Element && target.closest('[aria-modal]') !== null;

const isInFront = (dialog: HTMLElement) =>
  Array.from(document.querySelectorAll('[aria-modal]')).at(-1) === dialog;

export const useDialogKeys: UseDialogKeys = (ref, onEscape) => {
  const active = onEscape !== undefined;
  const escape = useLatestCallback(() => onEscape?.());

  useEffect(() => {
    const dialog: unknown = ref.current;
    if (!active || !(dialog instanceof HTMLElement)) return;
    const opener = document.activeElement;
    const takeFocus = () => dialog.focus({ preventScroll: true });
    const listening = new AbortController();
    // Captured, because text fields keep their key events to themselves.
    const options = { capture: true, signal: listening.signal };

    dialog.tabIndex = -1;
    dialog.style.outline = 'none';
    if (!dialog.contains(opener)) takeFocus();
    document.addEventListener(
      'focusin',
      ({ target }) => isInFront(dialog) && !isInDialog(target) && takeFocus(),
      options,
    );
    document.addEventListener(
      'keydown',
      ({ key }) => key === 'Escape' && isInFront(dialog) && escape(),
      options,
    );
    return () => {
      listening.abort();
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [ref, active, escape]);
};
