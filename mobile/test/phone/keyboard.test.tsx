// Forms under the keyboard, driven by the events and sizes that React Native's native side sends.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import { AboveKeyboard } from '@/components/AboveKeyboard';
import { useFormScroll } from '@/components/useFormScroll';

const WINDOW = 800;
const SYSTEM_BARS = 72;

const send = (names: string[], screenY: number, height: number) =>
  act(async () => {
    for (const name of names)
      DeviceEventEmitter.emit(name, { endCoordinates: { screenY, height } });
  });
const showKeyboard = () => send(['keyboardWillShow', 'keyboardDidShow'], 500, 300);
// Android reports the height of what lies between its bars here, not a position.
const hideKeyboard = () => send(['keyboardWillHide', 'keyboardDidHide'], WINDOW - SYSTEM_BARS, 0);

const layOut = (y: number, height: number) =>
  act(async () => {
    const event = { persist: jest.fn(), nativeEvent: { layout: { x: 0, y, width: 390, height } } };
    fireEvent(screen.getByTestId('page'), 'layout', event);
  });

afterEach(async () => {
  await hideKeyboard();
  jest.restoreAllMocks();
});

it('gives the keyboard its room, and takes all of it back', async () => {
  render(<AboveKeyboard testID="page" />);
  await layOut(24, WINDOW - 24);
  await showKeyboard();
  expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: 300 });
  await hideKeyboard();
  expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: 0 });
});

// iOS announces its keyboard again for each field.
if (Platform.OS === 'android')
  it('clears a keyboard that was open before', async () => {
    await showKeyboard();
    render(<AboveKeyboard testID="page" />);
    await layOut(0, WINDOW);
    expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: 300 });
  });

it.each([
  ['a field at the top stays put', { top: 40, tall: 52 }, 0],
  ['a low field shows with the room below it', { top: 500, tall: 52 }, 408],
  ['a tall field keeps its label', { top: 500, tall: 160 }, 468],
  ['a field as tall as the page shows its last line', { top: 500, tall: 240 }, 500],
])('when the page shrinks, %s', async (_name, { top, tall }, y) => {
  const scrollTo = jest.fn();
  function Form() {
    const { ref, innerViewRef, onLayout } = useFormScroll();
    const attach = () => {
      Object.assign(ref, { current: { scrollTo } });
      Object.assign(innerViewRef, { current: {} });
    };
    return <ScrollView testID="page" ref={attach} onLayout={onLayout} />;
  }
  const field = {
    measureLayout: (_in: unknown, answer: CallableFunction) => answer(0, top, 300, tall),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as never);
  render(<Form />);
  await layOut(0, 540);
  await layOut(0, 240);
  await layOut(0, 540);
  expect(scrollTo.mock.calls).toEqual([[{ y }]]);
});
