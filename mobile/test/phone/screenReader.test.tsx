// What a phone's screen reader is given, where that differs from a browser's.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SwitchRow } from '@/components';
import { tap } from '../support/actions';
import { renderApp } from '../support/renderApp';

it('reaches only the sheet while one is open, and the escape gesture closes it', async () => {
  renderApp();
  await tap(/^Country:/);
  const search = await screen.findByLabelText('Search countries');
  expect(screen.queryByRole('button', { name: 'Send code' })).toBeNull();

  fireEvent(search, 'accessibilityEscape');
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('names a switch by the prop that the native view reads', () => {
  render(<SwitchRow title="Reminders" value onChange={jest.fn()} />);
  expect(screen.getByLabelText('Reminders').props.accessibilityLabel).toBe('Reminders');
});
