// The review screen's buttons, and why a submit failed.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Text } from '@/components';
import { space } from '@/theme';
import type { ReviewController } from './useReview';

export function ReviewFooter({ review }: { review: ReviewController }) {
  const { goBack } = useNavigation();
  const { finished, givesStars, failure, online, submitting, submit } = review;
  if (finished) return <Button label="Done" onPress={goBack} />;
  return (
    <>
      {failure && <Notice tone="danger" message={failure} />}
      {givesStars && (
        <Text variant="caption" center maxFontSizeMultiplier={1.3}>
          Stars are final. Profiles show only totals.
        </Text>
      )}
      <View style={styles.buttons}>
        <Button variant="tinted" label="Later" onPress={goBack} style={styles.later} />
        <Button
          label="Submit and finish"
          disabled={!online}
          busy={submitting}
          onPress={submit}
          style={styles.submit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.md },
  later: { flexGrow: 1 },
  submit: { flexGrow: 2, flexShrink: 1 },
});
