// Answers a question, whose button may read like one on the screen behind it.
import { fireEvent, screen, within } from '@testing-library/react-native';

export async function answer(question: string, name: string) {
  fireEvent.press(
    await within(await screen.findByLabelText(question)).findByRole('button', {
      name,
      disabled: false,
    }),
  );
}
