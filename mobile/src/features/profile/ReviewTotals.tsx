// What a person's reviews said: how many gave each number of stars, and each tag.
import { countOf, REVIEW_TAG_LABELS, REVIEW_TAGS, type PublicUser } from '@nearby/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, ProgressBar, Tag, Text } from '@/components';
import { space } from '@/theme';

const STARS = [5, 4, 3, 2, 1] as const;
const DIGIT_WIDTH = 9;

/** Each bar is a share of all the reviews. */
export function StarSpread({ person: { starCounts, ratingCount } }: { person: PublicUser }) {
  const digitWidth = DIGIT_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  const most = Math.max(...Object.values(starCounts));
  if (most === 0) return null;

  return (
    <View>
      {STARS.map((stars) => {
        const label = `${countOf(stars, 'star')}: ${starCounts[stars]}`;
        return (
          <View key={stars} accessible role="img" aria-label={label} style={styles.row}>
            <Text variant="chip" style={{ minWidth: digitWidth }}>
              {stars}
            </Text>
            <Icon name="star" size={11} color="ink" />
            <View aria-hidden style={styles.bar}>
              <ProgressBar label={label} fraction={starCounts[stars] / ratingCount} />
            </View>
            <Text variant="caption" style={{ minWidth: `${most}`.length * digitWidth }}>
              {starCounts[stars]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function TagCounts({ person: { tagCounts } }: { person: PublicUser }) {
  const given = REVIEW_TAGS.filter((tag) => tagCounts[tag] > 0).sort(
    (a, b) => tagCounts[b] - tagCounts[a],
  );
  if (given.length === 0) {
    return <Text variant="caption">No tags yet. They come with reviews, after an activity.</Text>;
  }
  return (
    <View style={styles.tags}>
      {given.map((tag) => (
        <View
          key={tag}
          accessible
          role="img"
          aria-label={`${REVIEW_TAG_LABELS[tag]}: ${tagCounts[tag]}`}
        >
          <Tag label={`${REVIEW_TAG_LABELS[tag]} ${tagCounts[tag]}`} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 21, flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1, marginHorizontal: space.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
