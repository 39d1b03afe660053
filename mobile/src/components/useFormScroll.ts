// Keeps the field that is being typed in, and its error, in sight when the keyboard takes room.
// iOS scrolls only to one-line fields, and neither system to what lies below the field.
import { useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';

const LABEL_ROOM = 32;
/** For the error or hint, and the button that follows a last field. */
const ROOM_BELOW = 96;

/** Returns the props for a form's scroll view. */
export function useFormScroll<Scroller extends Pick<ScrollView, 'scrollTo'> = ScrollView>() {
  const ref = useRef<Scroller>(null);
  const content = useRef<View>(null);
  const lastHeight = useRef(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const shrank = layout.height < lastHeight.current;
    lastHeight.current = layout.height;
    // A browser does this by itself.
    if (!shrank || !content.current || Platform.OS === 'web') return;
    // There is no answer for a field that lies elsewhere, such as in a sheet.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _w, tall) => {
      const footInSight = top + tall - layout.height;
      const y = Math.max(0, footInSight, Math.min(top - LABEL_ROOM, footInSight + ROOM_BELOW));
      ref.current?.scrollTo({ y });
    });
  }

  return {
    ref,
    innerViewRef: content as RefObject<View>,
    onLayout,
    keyboardShouldPersistTaps: 'handled',
  } as const;
}
