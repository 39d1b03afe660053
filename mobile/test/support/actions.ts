// What a person does on a screen. Each step waits for its control to appear.
import { fireEvent, screen } from '@testing-library/react-native';

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The second half of a double tap: it lands on whatever has just appeared, ready or not. */
export async function strayTap(name: string) {
  fireEvent.press(screen.queryByRole('button', { name }) ?? (await screen.findByText(name)));
}
