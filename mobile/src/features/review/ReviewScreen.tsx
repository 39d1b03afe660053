// The review screen: everyone else who took part, those still waiting first.
import { countOf, type Reviewee } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ComponentType } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  Header,
  Notice,
  OfflineBanner,
  QueryState,
  Screen,
  Text,
} from '@/components';
import { space } from '@/theme';
import { choiceFor } from './reviewDrafts';
import { GroupCard, RatingCard, ReviewedCard } from './RevieweeCards';
import type { ReviewController } from './useReview';

/** Below this, rating people one by one is as quick. */
const GROUP_FROM = 4;

interface Props {
  review: ReviewController;
  /** What other features add. */
  parts: { LowRatingActions: ComponentType<{ person: Reviewee }> };
}

function People({ review, parts }: Props) {
  const { waiting, done, draft, submitting } = review;
  const list = useRef<FlatList<Reviewee>>(null);
  // What is left to do after a submit is at the top.
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [done.length]);

  const intro = (
    <>
      <OfflineBanner
        message="Your choices are kept. Submit them when you are back online."
        style={styles.spaced}
      />
      {waiting.length === 0 && (
        <Notice
          tone="success"
          message="You have reviewed everyone. Thank you."
          style={styles.spaced}
        />
      )}
      {review.ratedLow.map((person) => (
        <View key={person.id} style={styles.spaced}>
          <parts.LowRatingActions person={person} />
        </View>
      ))}
      {waiting.length >= (draft.groupStars ? 1 : GROUP_FROM) && (
        <View style={styles.spaced}>
          <GroupCard
            stars={draft.groupStars}
            disabled={submitting}
            onChange={review.chooseForGroup}
          />
        </View>
      )}
    </>
  );

  return (
    <FlatList
      ref={list}
      data={[...waiting, ...done]}
      keyExtractor={(person) => person.id}
      renderItem={({ item: person }) =>
        person.reviewed ? (
          <ReviewedCard person={person} />
        ) : (
          <RatingCard
            person={person}
            choice={choiceFor(draft, person.id)}
            disabled={submitting}
            onChange={(choice) => review.choose(person.id, choice)}
          />
        )
      }
      ListHeaderComponent={intro}
      ListFooterComponent={
        waiting.length > 0 ? (
          <Text variant="caption" center>
            Skip anyone you did not meet. You can come back for the rest while reviews are open.
          </Text>
        ) : null
      }
      contentContainerStyle={styles.list}
    />
  );
}

function Footer({ review }: { review: ReviewController }) {
  const navigation = useNavigation();
  const { waiting, chosenCount, failure, online, submitting, submit } = review;
  if (waiting.length === 0) return <Button label="Done" onPress={navigation.goBack} />;
  return (
    <>
      {failure && <Notice tone="danger" message={failure} />}
      <Text variant="caption" center maxFontSizeMultiplier={1.3}>
        Reviews are final. Profiles show only totals.
      </Text>
      <Button
        label={chosenCount > 0 ? `Submit ${countOf(chosenCount, 'review')}` : 'Submit reviews'}
        disabled={chosenCount === 0 || !online}
        busy={submitting}
        onPress={submit}
      />
    </>
  );
}

export function ReviewScreen({ review, parts }: Props) {
  const { query, refusal } = review;
  const back = { label: 'Go back', onPress: useNavigation().goBack };
  const header = <Header back title="Review participants" subtitle={review.subtitle} />;

  if (refusal || !query.data?.items.length) {
    return (
      <Screen header={header}>
        {refusal ? (
          <EmptyState
            icon="lock-closed"
            title="Reviews are not open"
            message={refusal}
            action={back}
          />
        ) : (
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon="people"
                title="Nobody to review"
                message="Nobody else with an account took part."
                action={back}
              />
            )}
          </QueryState>
        )}
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={false} footer={<Footer review={review} />}>
      <People review={review} parts={parts} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.gutter, paddingTop: space.xs, gap: space.lg },
  spaced: { marginTop: space.lg },
});
