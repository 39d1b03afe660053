// One to five stars with a word for each. Screen readers get five radio buttons.
import { countOf } from '@nearby/core';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import { sizes } from '@/theme';

const WORDS = ['Bad', 'Poor', 'Okay', 'Good', 'Great'];
const STAR_SIZE = 34;

interface Props {
  label: string;
  /** 0 while nothing is chosen. */
  stars: number;
  disabled: boolean;
  onChange: (stars: number) => void;
}

export function StarPicker({ label, stars, disabled, onChange }: Props) {
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={label} style={styles.stars}>
        {WORDS.map((word, index) => (
          <Touchable
            key={word}
            haptic
            role="radio"
            aria-label={`${countOf(index + 1, 'star')}, ${word}`}
            // Phones do not speak the group's label.
            accessibilityHint={label}
            aria-checked={stars === index + 1}
            disabled={disabled}
            onPress={() => onChange(index + 1)}
            style={styles.star}
          >
            {index < stars ? (
              <Icon name="star" size={STAR_SIZE} color="star" />
            ) : (
              <Icon name="star-outline" size={STAR_SIZE} color="placeholder" />
            )}
          </Touchable>
        ))}
      </View>
      <Text aria-hidden variant="strong" color="muted">
        {WORDS[stars - 1]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stars: { flexDirection: 'row', marginStart: (STAR_SIZE - sizes.touch) / 2 - 3 },
  star: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
