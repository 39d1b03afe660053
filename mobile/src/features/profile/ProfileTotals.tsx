// The spread of a person's tags, and how many activities they have attended and hosted.
import { REVIEW_TAG_LABELS, REVIEW_TAGS, type PublicUser } from '@nearby/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, ProgressBar, Text } from '@/components';
import { space } from '@/theme';

const LABEL_WIDTH = 96;

/** Each bar is the share of all reviews that gave the tag. */
export function TagSpread({ person: { tagCounts, ratingCount } }: { person: PublicUser }) {
  const labelWidth = LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  const given = REVIEW_TAGS.filter((tag) => tagCounts[tag] > 0).sort(
    (a, b) => tagCounts[b] - tagCounts[a],
  );

  return (
    <Card title="What people say">
      {given.length === 0 && (
        <Text variant="caption">No tags yet. They come with reviews, after an activity.</Text>
      )}
      {given.map((tag) => (
        <View
          key={tag}
          accessible
          role="img"
          aria-label={`${REVIEW_TAG_LABELS[tag]}: ${tagCounts[tag]}`}
          style={styles.row}
        >
          <Text style={{ minWidth: labelWidth }}>{REVIEW_TAG_LABELS[tag]}</Text>
          <View aria-hidden style={styles.fill}>
            <ProgressBar label={REVIEW_TAG_LABELS[tag]} fraction={tagCounts[tag] / ratingCount} />
          </View>
          <Text variant="strong" style={styles.count}>
            {tagCounts[tag]}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function Count({ count, label }: { count: number; label: string }) {
  return (
    <Card accessible role="img" aria-label={`Activities ${label}: ${count}`} style={styles.tile}>
      <Text variant="title" color="brand">
        {count}
      </Text>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

export function ActivityCounts({ person }: { person: PublicUser }) {
  return (
    <View style={styles.row}>
      <Count count={person.activitiesAttended} label="attended" />
      <Count count={person.activitiesHosted} label="hosted" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  count: { minWidth: 22, textAlign: 'right' },
  tile: { flex: 1, alignItems: 'center', gap: 0 },
});
