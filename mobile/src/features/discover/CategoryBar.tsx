// The categories as a row of chips that scrolls sideways.
import type { Category } from '@nearby/core';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, toggled } from '@/components';
import { sizes, space } from '@/theme';
import { CATEGORY_OPTIONS } from './filters';
import { changeFilters } from '@/store/searchChoices';

export function CategoryBar({ selected }: { selected: Category[] }) {
  const bar = useRef<ScrollView>(null);
  const chosenHere = useRef<Category[]>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Category, number>>>({});
  const first = CATEGORY_OPTIONS.find(({ value }) => selected.includes(value));
  const offset = (first && offsets[first.value]) ?? 0;

  // A category that was remembered, or chosen in the sheet, must not narrow the list out of sight.
  useEffect(() => {
    if (selected === chosenHere.current) return;
    bar.current?.scrollTo({ x: Math.max(0, offset - sizes.touch), animated: false });
  }, [selected, offset]);

  function choose(categories: Category[]) {
    chosenHere.current = categories;
    changeFilters({ categories });
  }

  return (
    <ScrollView
      ref={bar}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip glass label="All" selected={selected.length === 0} onPress={() => choose([])} />
      {CATEGORY_OPTIONS.map(({ value, ...chip }) => (
        <View
          key={value}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((known) => ({ ...known, [value]: layout.x }))
          }
        >
          <Chip
            glass
            {...chip}
            selected={selected.includes(value)}
            onPress={() => choose(toggled(selected, value))}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -space.gutter },
  chips: { paddingHorizontal: space.gutter, gap: space.sm },
});
