// "How it works": the formula as a sum, filled in with this person's totals, and the rules around it.
import { countOf, LIMITS, TRUST, trustTerms, type PublicUser } from '@nearby/core';
import { View } from 'react-native';
import { Button, Row, Sheet, Text } from '@/components';
import { makeStyles, space, type ColorName, type IconName } from '@/theme';

const { fromReviewers, negativeUnderOneIn } = TRUST.vouching;

const RULES = [
  {
    icon: 'person',
    title: 'Each person counts once',
    subtitle: `People at the same activity have ${LIMITS.reviewWindowDays} days to review each other. If they meet again, new stars replace the old.`,
  },
  {
    icon: 'shield-checkmark',
    title: 'Green takes more than a number',
    subtitle: `It needs ${TRUST.start} or more from at least ${fromReviewers} people, with fewer than 1 in ${negativeUnderOneIn} giving 1 or 2 stars.`,
  },
  {
    icon: 'shield-half',
    title: `Under ${TRUST.start} is a warning`,
    subtitle: 'Blocking a reviewer or deleting the account does not clear it.',
  },
  {
    icon: 'checkmark-done',
    title: 'Turning up is counted apart',
    subtitle:
      'Who came is settled when reviews close, and never changes the score. Leaving before the start costs nothing.',
  },
] as const;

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
          icon="speedometer"
          title="Trust score"
          subtitle={sum === trustScore ? undefined : clamped}
          value={`${trustScore}`}
        />
      </View>
      {RULES.map((rule) => (
        <View key={rule.title} accessible>
          <Row {...rule} />
        </View>
      ))}
      <Button variant="tinted" label="Got it" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  total: {
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
}));
