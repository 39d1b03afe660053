// A person's trust score, in a colour and a shield that say how far their reviews bear it out.
import { trustLevel, type TrustEvidence } from '@nearby/core';
import { View } from 'react-native';
import { Tag } from './Chip';

const LOOKS = {
  vouched: { tone: 'success', icon: 'shield-checkmark', spoken: ', well reviewed' },
  neutral: { tone: 'neutral', icon: 'shield-outline', spoken: '' },
  low: { tone: 'warning', icon: 'shield-half', spoken: ', low' },
} as const;

interface Props {
  person: TrustEvidence;
  /** Narrow enough to sit under an avatar. */
  brief?: boolean;
}

export function TrustBadge({ person, brief }: Props) {
  const { trustScore, ratingCount } = person;
  const { spoken, ...look } = LOOKS[trustLevel(person)];
  const isNew = ratingCount === 0;
  return (
    <View accessible role="img" aria-label={`Trust score ${trustScore}${isNew ? ', new' : spoken}`}>
      <Tag {...look} label={isNew && !brief ? `${trustScore} · New` : `${trustScore}`} />
    </View>
  );
}
