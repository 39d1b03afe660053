// A person on the review screen: still to be answered for, marked, or reviewed.
import {
  countOf,
  dateIn,
  formatMonth,
  LIMITS,
  MARKS,
  REVIEW_TAG_LABELS,
  REVIEW_TAGS,
  TRUST,
  type Mark,
  type Reader,
  type Reviewee,
} from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, Card, ChipGroup, Row, Tag, Text, toggled } from '@/components';
import { useReader } from '@/device/clock';
import { sizes, space } from '@/theme';
import type { Choice } from './choices';
import { StarPicker } from './StarPicker';

const MARK_LABELS: Record<Mark, string> = { notMet: 'Didn’t meet', absent: 'Didn’t come' };

const identityOf = (person: Reviewee, note: string | null) => ({
  leading: <Avatar person={person} />,
  title: person.displayName,
  subtitle: [person.isHost && 'Host', note].filter(Boolean).join(' · '),
});

function earlierInWords({ earlier }: Reviewee, { now, timeZone }: Reader) {
  if (!earlier) return null;
  const month = formatMonth(dateIn(earlier.createdAt, timeZone), dateIn(now, timeZone));
  return `You gave ${countOf(earlier.stars, 'star')} in ${month}. New stars replace them.`;
}

interface Props {
  person: Reviewee;
  choice: Choice;
  disabled: boolean;
  onChange: (choice: Partial<Choice>) => void;
}

function Praise({ person, choice: { tags }, disabled, onChange }: Props) {
  const full = tags.length >= LIMITS.tagsPerReview;
  const options = REVIEW_TAGS.map((value) => ({
    value,
    label: REVIEW_TAG_LABELS[value],
    disabled: disabled || (full && !tags.includes(value)),
  }));
  return (
    <>
      <ChipGroup
        label={`Tags for ${person.displayName}`}
        options={options}
        selected={tags}
        onPress={(tag) => onChange({ tags: toggled(tags, tag) })}
      />
      {full && (
        <Text role="status" variant="caption" aria-live="polite">
          {`${LIMITS.tagsPerReview} tags are the most.`}
        </Text>
      )}
    </>
  );
}

export function RatingCard(props: Props) {
  const { person, choice, disabled, onChange } = props;
  const { stars, mark } = choice;
  const name = person.displayName;
  const earlier = useReader((reader) => earlierInWords(person, reader));
  const undo = (stars > 0 || mark !== null) && (
    <Button
      compact
      variant="plain"
      label={mark ? 'Change' : 'Skip'}
      aria-label={mark ? `Change the answer for ${name}` : `Skip ${name} for now`}
      held={disabled}
      onPress={() => onChange({ stars: 0, mark: null })}
      style={styles.undo}
    />
  );

  return (
    <Card role="group" aria-label={`Review of ${name}`} style={styles.card}>
      <Row {...identityOf(person, mark ? MARK_LABELS[mark] : earlier)} trailing={undo} />
      {!mark && (
        <>
          <StarPicker
            label={`Stars for ${name}`}
            stars={stars}
            disabled={disabled}
            onChange={(chosen) => onChange({ stars: chosen })}
          />
          {stars >= TRUST.tagsFromStars ? (
            <Praise {...props} />
          ) : (
            <ChipGroup
              label={`No stars for ${name}`}
              options={MARKS.map((value) => ({ value, label: MARK_LABELS[value], disabled }))}
              selected={null}
              onPress={(chosen) => onChange({ stars: 0, mark: chosen })}
            />
          )}
        </>
      )}
    </Card>
  );
}

export function ReviewedCard({ person }: { person: Reviewee }) {
  const navigation = useNavigation();
  const given = person.stars ? `You gave ${countOf(person.stars, 'star')}` : null;
  return (
    <Card>
      <Row
        {...identityOf(person, given)}
        role="link"
        onPress={() => navigation.navigate('User', { id: person.id })}
        trailing={
          <View>
            <Tag tone="success" icon="checkmark" label="Reviewed" />
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  undo: { minWidth: sizes.touch, paddingHorizontal: space.sm, marginEnd: -space.sm },
});
