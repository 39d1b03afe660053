// The 15 categories as tiles, in the colours that their cards will have.
import { CATEGORIES, CATEGORY_LABELS } from '@nearby/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useWindowDimensions, View } from 'react-native';
import { FieldError, Icon, Text, Touchable } from '@/components';
import { categoryLooks, makeStyles, radii, sizes, space } from '@/theme';
import type { StepProps } from '../useHostingForm';

/** Fits the longest word, "Photography". */
const TILE_WIDTH = 96;

export function CategoryStep({ form: { draft, errors, answer } }: StepProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const flexBasis = TILE_WIDTH * Math.min(fontScale, 2);
  return (
    <>
      <FieldError message={errors.category} />
      <View role="radiogroup" aria-label="Category" style={styles.grid}>
        {CATEGORIES.map((category) => {
          const { icon, gradient } = categoryLooks[category];
          const selected = draft.category === category;
          return (
            <Touchable
              key={category}
              haptic
              role="radio"
              aria-checked={selected}
              aria-label={CATEGORY_LABELS[category]}
              onPress={() => answer({ category })}
              style={[styles.tile, { flexBasis }, selected && styles.selected]}
            >
              <LinearGradient colors={gradient} style={styles.badge}>
                <Icon name={icon} size={22} color="white" />
              </LinearGradient>
              <Text variant="label" color={selected ? 'brand' : 'ink'} center>
                {CATEGORY_LABELS[category]}
              </Text>
              {selected && <Icon name="checkmark-circle" style={styles.tick} />}
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: space.xs,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.tint },
  badge: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.icon,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tick: { position: 'absolute', top: space.xs, right: space.xs },
}));
