// The trust score, and what it rests on.
import { countOf, type PublicUser } from '@nearby/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Tag, Text, Touchable } from '@/components';
import { sizes, space } from '@/theme';
import { StarSpread, TagCounts } from './ReviewTotals';
import { TrustExplainer } from './TrustExplainer';
import { TrustRing } from './TrustRing';

function evidenceInWords({ ratingAvg, reviewerCount, reviewedActivityCount }: PublicUser) {
  // Large text wraps before this phrase, never inside it.
  const people = `from ${countOf(reviewerCount, 'person', 'people')}`.replaceAll(' ', '\u00a0');
  const from = `${ratingAvg.toFixed(1)} stars ${people}`;
  const at = countOf(reviewedActivityCount, 'activity', 'activities');
  return reviewedActivityCount > 0 ? `${from}\nat ${at}` : from;
}

export function TrustCard({ person }: { person: PublicUser }) {
  const [explaining, setExplaining] = useState(false);
  const isNew = person.ratingCount === 0;

  return (
    <Card>
      <View style={styles.summary}>
        <TrustRing person={person} />
        <View style={styles.texts}>
          <View style={styles.title}>
            <Text role="heading" variant="cardTitle">
              Trust score
            </Text>
            {isNew && <Tag tone="neutral" icon="sparkles" label="New" />}
          </View>
          <Text variant="caption">{isNew ? 'No reviews yet' : evidenceInWords(person)}</Text>
          <Touchable onPress={() => setExplaining(true)} style={styles.link}>
            <Text variant="strong" color="brand">
              How it works
            </Text>
          </Touchable>
        </View>
      </View>
      <StarSpread person={person} />
      <TagCounts person={person} />
      <TrustExplainer person={person} open={explaining} onClose={() => setExplaining(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  link: { minHeight: sizes.touch, justifyContent: 'center', marginVertical: -space.md },
});
