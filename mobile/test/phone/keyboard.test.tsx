// Forms under the keyboard. The controller's view and Reanimated are real; the events are ours.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import type { KeyboardHandler } from 'react-native-keyboard-controller';
import { getAnimatedStyle } from 'react-native-reanimated';
import { AboveKeyboard } from '@/components/AboveKeyboard';
import { useFormScroll } from '@/components/useFormScroll';

const WINDOW = 800;

const mockKeyboard = { height: 0, handler: {} as KeyboardHandler };

jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-keyboard-controller', () => ({
  KeyboardAvoidingView:
    require('react-native-keyboard-controller/src/components/KeyboardAvoidingView').default,
}));
jest.mock('react-native-keyboard-controller/src/bindings', () => ({}));
jest.mock('react-native-keyboard-controller/src/hooks', () => ({
  useWindowDimensions: () => ({ height: WINDOW }),
  useKeyboardHandler: (handler: KeyboardHandler) => void Object.assign(mockKeyboard, { handler }),
}));
jest.mock('react-native-keyboard-controller/src/context', () => ({
  useKeyboardContext() {
    const { height } = mockKeyboard;
    return { reanimated: { height: { value: -height }, progress: { value: Math.sign(height) } } };
  },
}));

function moveKeyboard(height: number) {
  const event = { height, progress: Math.sign(height), duration: 0, target: 1 };
  mockKeyboard.height = height;
  mockKeyboard.handler.onStart?.(event);
  mockKeyboard.handler.onEnd?.(event);
}

const layOut = (y: number, height: number) =>
  act(async () => {
    const event = { nativeEvent: { layout: { x: 0, y, width: 390, height } } };
    fireEvent(screen.getByTestId('page'), 'layout', event);
  });

const expectRoom = (paddingBottom: number) =>
  waitFor(() => expect(getAnimatedStyle(screen.getByTestId('page'))).toEqual({ paddingBottom }));

afterEach(() => {
  Object.assign(mockKeyboard, { height: 0, handler: {} });
  jest.restoreAllMocks();
});

it('gives the keyboard its room, and takes all of it back', async () => {
  render(<AboveKeyboard testID="page" />);
  await layOut(24, WINDOW - 24);
  moveKeyboard(300);
  await expectRoom(300);
  moveKeyboard(240);
  await expectRoom(240);
  moveKeyboard(0);
  await expectRoom(0);
});

it('clears a keyboard that was open before', async () => {
  moveKeyboard(300);
  render(<AboveKeyboard testID="page" />);
  await layOut(0, WINDOW);
  await expectRoom(300);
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
