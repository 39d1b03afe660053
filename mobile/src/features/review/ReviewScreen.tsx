// The review screen: everyone else who took part, those still waiting first.
import type { Reviewee } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ComponentType } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState, Header, QueryState, Screen, Text } from '@/components';
import { space } from '@/theme';
import { choiceFor } from './choices';
import { FollowHostCard } from './FollowHostCard';
import { GroupCard } from './GroupCard';
import { RatingCard, ReviewedCard } from './RevieweeCards';
import { ReviewFooter } from './ReviewFooter';
import { ReviewNotices } from './ReviewNotices';
import type { ReviewController } from './useReview';
import { WentCard } from './WentCard';

interface Props {
  review: ReviewController;
  /** What other features add. */
  parts: { LowRatingActions: ComponentType<{ person: Reviewee }> };
}

function People({ review, parts }: Props) {
  const { open, reviewed, draft, submitting, savedCount } = review;
  const list = useRef<FlatList<Reviewee>>(null);
  // What a submit came to is at the top.
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [savedCount]);

  const intro = (
    <View style={styles.intro}>
      <ReviewNotices review={review} />
      {review.ratedLow.map((person) => (
        <parts.LowRatingActions key={person.id} person={person} />
      ))}
      <FollowHostCard reviewed={reviewed} />
      {reviewed.length === 0 && <WentCard review={review} />}
      <GroupCard key={savedCount} review={review} />
    </View>
  );

  return (
    <FlatList
      ref={list}
      data={[...open, ...reviewed]}
      keyExtractor={(person) => person.id}
      renderItem={({ item: person }) =>
        person.reviewed ? (
          <ReviewedCard person={person} />
        ) : (
          <RatingCard
            person={person}
            choice={choiceFor(draft, person)}
            disabled={submitting}
            onChange={(choice) => review.choose(person.id, choice)}
          />
        )
      }
      ListHeaderComponent={intro}
      ListFooterComponent={
        open.length > 0 ? (
          <Text variant="caption" center>
            Nobody is told who said what, though in a small group they may guess.
          </Text>
        ) : null
      }
      contentContainerStyle={styles.list}
    />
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
    <Screen header={header} scroll={false} footer={<ReviewFooter review={review} />}>
      <People review={review} parts={parts} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.gutter, paddingTop: space.lg, gap: space.lg },
  intro: { gap: space.lg },
});
