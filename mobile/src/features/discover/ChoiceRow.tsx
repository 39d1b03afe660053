// A row of choices that scrolls sideways, from one edge of the screen to the other.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { sizes, space } from '@/theme';

interface Props<Value> {
  role: 'group' | 'radiogroup';
  label: string;
  values: readonly Value[];
  /** A choice that was remembered, or made elsewhere, must not narrow the list out of sight. */
  inView?: Value;
  before?: ReactNode;
  after?: ReactNode;
  children: (value: Value) => ReactNode;
}

export function ChoiceRow<Value extends string>(props: Props<Value>) {
  const { role, label, values, inView, before, after, children } = props;
  const row = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [width, setWidth] = useState(0);
  const [places, setPlaces] = useState<Partial<Record<string, LayoutRectangle>>>({});
  const place = inView && places[inView];

  useEffect(() => {
    if (!place || !width) return;
    const left = place.x - scrolled.current;
    if (left >= 0 && left + place.width <= width) return;
    const x = left < 0 ? place.x - sizes.touch : place.x + place.width + sizes.touch - width;
    row.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }, [place, width]);

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.row}
    >
      <View role={role} aria-label={label} style={styles.choices}>
        {before}
        {values.map((value) => (
          <View
            key={value}
            onLayout={({ nativeEvent: { layout } }) =>
              setPlaces((known) => ({ ...known, [value]: layout }))
            }
          >
            {children(value)}
          </View>
        ))}
        {after}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -space.gutter },
  choices: { flexDirection: 'row', paddingHorizontal: space.gutter, gap: 6 },
});
