// The cards of the review screen: a person to rate, the whole group at once, and a person who is done.
import { LIMITS, REVIEW_TAG_LABELS, REVIEW_TAGS, type Reviewee } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, Card, ChipGroup, Row, Tag, Text, toggled } from '@/components';
import { space } from '@/theme';
import type { Choice } from './reviewDrafts';
import { StarPicker } from './StarPicker';

const identityOf = (person: Reviewee) => ({
  leading: <Avatar person={person} size={46} />,
  title: person.displayName,
  subtitle: person.isHost ? 'Host' : undefined,
});

interface RatingProps {
  person: Reviewee;
  choice: Choice;
  disabled: boolean;
  onChange: (choice: Partial<Choice>) => void;
}

export function RatingCard({ person, choice: { stars, tags }, disabled, onChange }: RatingProps) {
  const name = person.displayName;
  const full = tags.length >= LIMITS.tagsPerReview;
  const options = REVIEW_TAGS.map((value) => ({
    value,
    label: REVIEW_TAG_LABELS[value],
    disabled: disabled || (full && !tags.includes(value)),
  }));
  const skip = stars > 0 && !disabled && (
    <Button
      compact
      variant="tinted"
      label="Skip"
      aria-label={`Skip ${name} for now`}
      onPress={() => onChange({ stars: 0 })}
    />
  );

  return (
    <Card role="group" aria-label={`Review of ${name}`} style={styles.card}>
      <Row {...identityOf(person)} trailing={skip} />
      <StarPicker
        label={`Stars for ${name}`}
        stars={stars}
        disabled={disabled}
        onChange={(chosen) => onChange({ stars: chosen })}
      />
      {stars > 0 && (
        <>
          <ChipGroup
            label={`Tags for ${name}`}
            options={options}
            selected={tags}
            onPress={(tag) => onChange({ tags: toggled(tags, tag) })}
          />
          <Text variant="caption" aria-live="polite">
            {`${tags.length} of ${LIMITS.tagsPerReview} tags`}
          </Text>
        </>
      )}
    </Card>
  );
}

interface GroupProps {
  stars: number;
  disabled: boolean;
  onChange: (stars: number) => void;
}

export function GroupCard(picker: GroupProps) {
  const clear = picker.stars > 0 && !picker.disabled && (
    <Button
      compact
      variant="tinted"
      label="Clear"
      aria-label="Clear the stars for everyone"
      onPress={() => picker.onChange(0)}
    />
  );
  return (
    <Card style={styles.card}>
      <Row
        icon="people"
        title="Everyone at once"
        subtitle="Then adjust anyone below."
        trailing={clear}
      />
      <StarPicker label="Stars for everyone" {...picker} />
    </Card>
  );
}

export function ReviewedCard({ person }: { person: Reviewee }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        {...identityOf(person)}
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
  card: { gap: space.sm },
});
