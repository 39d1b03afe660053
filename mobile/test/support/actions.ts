// What a person does on a screen. Each step waits for its control to appear.
import { fireEvent, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_MS } from '@/components/useJustChanged';

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/**
 * The second tap lands on whatever has just appeared, ready or not. However slow the machine, the
 * time that the app allows a double tap does not run out in between.
 */
export async function doubleTap(first: () => Promise<unknown>, second: string) {
  const realTimeout = setTimeout;
  function heldTimeout(callback: () => void, ms: number, ...rest: []) {
    if (ms !== DOUBLE_TAP_MS) return realTimeout(callback, ms, ...rest);
    const timer = realTimeout(
      () => (setTimeout === realTimeout ? callback() : timer.refresh()),
      ms,
    );
    return timer;
  }
  Object.assign(globalThis, { setTimeout: heldTimeout });
  try {
    await first();
    const button = screen.queryByRole('button', { name: second });
    fireEvent.press(button ?? (await screen.findByText(second)));
  } finally {
    Object.assign(globalThis, { setTimeout: realTimeout });
  }
}
