// "How it works": the formula as a sum, filled in with this person's own totals.
import { countOf, LIMITS, TRUST, trustTerms, type PublicUser } from '@nearby/core';
import { View } from 'react-native';
import { Row, Sheet, Text } from '@/components';
import { makeStyles, space, type ColorName, type IconName } from '@/theme';

interface TermProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  value: string;
  color?: ColorName;
}

function Term({ value, color, ...row }: TermProps) {
  const amount = (
    <Text variant="cardTitle" color={color}>
      {value}
    </Text>
  );
  return (
    <View accessible>
      <Row {...row} trailing={amount} />
    </View>
  );
}

interface Props {
  person: PublicUser;
  open: boolean;
  onClose: () => void;
}

export function TrustExplainer({ person, open, onClose }: Props) {
  const styles = useStyles();
  const { positiveCount, negativeCount, ratingCount, trustScore } = person;
  const { gained, lost, sum } = trustTerms(person);
  const clamped = `The sum is ${sum}, but scores stay between ${TRUST.min} and ${TRUST.max}.`;

  return (
    <Sheet open={open} onClose={onClose} title="How it works">
      <Term icon="flag" title="Everyone starts at" value={`${TRUST.start}`} />
      <Term
        icon="trending-up"
        title={`${countOf(positiveCount, 'review')} of 4 or 5 stars`}
        subtitle={`Each adds ${TRUST.positive.points}`}
        value={gained ? `+${gained}` : '0'}
        color={gained ? 'success' : 'muted'}
      />
      <Term
        icon="remove"
        title={`${countOf(ratingCount - positiveCount - negativeCount, 'review')} of 3 stars`}
        subtitle="No change"
        value="0"
        color="muted"
      />
      <Term
        icon="trending-down"
        title={`${countOf(negativeCount, 'review')} of 1 or 2 stars`}
        subtitle={`Each takes away ${TRUST.negative.points}`}
        value={lost ? `−${lost}` : '0'}
        color={lost ? 'danger' : 'muted'}
      />
      <View style={styles.total}>
        <Term
          icon="shield-checkmark"
          title="Trust score"
          subtitle={sum === trustScore ? undefined : clamped}
          value={`${trustScore}`}
        />
      </View>
      <Text variant="caption">
        {`Only people who took part in the same activity can review each other: once, within ${LIMITS.reviewWindowDays} days. Reviews are final, and blocking someone does not stop theirs. A score says more when it comes from many different people.`}
      </Text>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  total: { paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.outline },
}));
