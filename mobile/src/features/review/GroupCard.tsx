// "Everyone at once": the same stars for all whom the reviewer picks as met.
import { countOf } from '@nearby/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, ChipGroup, Icon, Row, Text, toggled } from '@/components';
import { space } from '@/theme';
import { hasOwnAnswer, isInGroup } from './choices';
import { StarPicker } from './StarPicker';
import type { ReviewController } from './useReview';

/** Below this, rating people one by one is as quick. */
const GROUP_FROM = 4;

export function GroupCard({ review }: { review: ReviewController }) {
  const { open, draft, submitting, answer } = review;
  const free = open.filter((person) => !hasOwnAnswer(draft, person)).map(({ id }) => id);
  const met = open.filter((person) => isInGroup(draft, person)).map(({ id }) => id);
  const inUse = met.length > 0 || draft.groupStars > 0;
  const [expanded = inUse, setExpanded] = useState<boolean>();
  if (open.length < (inUse ? 1 : GROUP_FROM)) return null;
  const allPicked = met.length > 0 && met.length === free.length;

  return (
    <Card style={styles.card}>
      <Row
        icon="people"
        title="Everyone at once"
        subtitle="Pick the people you met."
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
        trailing={<Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />}
      />
      {expanded && (
        <>
          <ChipGroup
            label="People you met"
            options={open.map(({ id, displayName }) => ({
              value: id,
              label: displayName,
              disabled: submitting || !free.includes(id),
            }))}
            selected={met}
            onPress={(id) => answer({ met: toggled(met, id) })}
          />
          <Button
            compact
            variant="tinted"
            label={allPicked ? 'Clear' : 'I met them all'}
            disabled={submitting || free.length === 0}
            onPress={() => answer(allPicked ? { met: [], groupStars: 0 } : { met: free })}
          />
          <StarPicker
            label="Stars for everyone you met"
            stars={draft.groupStars}
            disabled={submitting}
            onChange={(groupStars) => answer({ groupStars })}
          />
          {draft.groupStars > 0 && (
            <Text role="status" aria-live="polite" variant="caption">
              {met.length > 0
                ? `For ${countOf(met.length, 'person', 'people')}. Adjust anyone below.`
                : 'Nobody gets these stars until you pick them.'}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
});
