// The trust score, and what it rests on.
import { countOf, type PublicUser } from '@nearby/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Tag, Text, Touchable } from '@/components';
import { sizes, space } from '@/theme';
import { TrustExplainer } from './TrustExplainer';
import { TrustRing } from './TrustRing';

export function TrustCard({ person }: { person: PublicUser }) {
  const [explaining, setExplaining] = useState(false);
  const { ratingAvg, ratingCount, reviewerCount } = person;

  return (
    <Card style={styles.card}>
      <TrustRing person={person} />
      <View style={styles.texts}>
        <Text role="heading" variant="cardTitle">
          Trust score
        </Text>
        {ratingCount === 0 ? (
          <>
            <Tag tone="neutral" icon="sparkles" label="New" />
            <Text variant="caption">No reviews yet</Text>
          </>
        ) : (
          <>
            <View style={styles.average}>
              <Icon name="star" size={16} color="star" />
              <Text variant="caption" color="ink" style={styles.shrink}>
                <Text variant="strong">{ratingAvg.toFixed(1)}</Text> average stars
              </Text>
            </View>
            <Text variant="caption">
              {`${countOf(ratingCount, 'review')} from ${countOf(reviewerCount, 'person', 'people')}`}
            </Text>
          </>
        )}
        <Touchable onPress={() => setExplaining(true)} style={styles.link}>
          <Text variant="strong" color="brand">
            How it works
          </Text>
        </Touchable>
      </View>
      <TrustExplainer person={person} open={explaining} onClose={() => setExplaining(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  texts: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  average: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
  link: { minHeight: sizes.touch, justifyContent: 'center', marginVertical: -space.sm },
});
