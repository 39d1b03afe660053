// "Did you go?", and what saying no comes to.
import { StyleSheet, View } from 'react-native';
import { Card, ChipGroup, Text } from '@/components';
import { space } from '@/theme';
import type { ReviewController } from './useReview';

const QUESTION = 'Did you go?';

export function WentCard({ review: { went, submitting, answer } }: { review: ReviewController }) {
  return (
    <Card style={styles.card}>
      <View style={styles.question}>
        <Text role="heading" variant="strong">
          {QUESTION}
        </Text>
        <ChipGroup
          label={QUESTION}
          options={[
            { value: 'yes', label: 'I went', disabled: submitting },
            { value: 'no', label: 'I didn’t', disabled: submitting },
          ]}
          selected={went ? 'yes' : 'no'}
          onPress={(value) => answer({ went: value === 'yes' })}
        />
      </View>
      {!went && (
        <Text variant="caption">
          Then there is nobody to review. A missed activity shows in your attendance, and never
          changes your trust score.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, gap: space.xs },
  question: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
