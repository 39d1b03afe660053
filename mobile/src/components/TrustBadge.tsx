// A person's trust score. Without reviews it is only the starting score, so it says "New".
import { TRUST } from '@nearby/core';
import { View } from 'react-native';
import { Tag } from './Chip';

/** Below the starting score, a green shield would vouch for someone whom reviews do not. */
const REASSURING_FROM = TRUST.start;

interface Props {
  person: { trustScore: number; ratingCount: number };
  /** Narrow enough to sit under an avatar. */
  brief?: boolean;
}

export function TrustBadge({ person, brief }: Props) {
  const { trustScore, ratingCount } = person;
  const isNew = ratingCount === 0;
  const label = `Trust score ${trustScore}${isNew ? ', new' : ''}`;
  return (
    <View accessible role="img" aria-label={label}>
      {isNew ? (
        <Tag tone="neutral" icon="shield-outline" label={brief ? 'New' : `${trustScore} · New`} />
      ) : trustScore >= REASSURING_FROM ? (
        <Tag tone="success" icon="shield-checkmark" label={`${trustScore}`} />
      ) : (
        <Tag tone="warning" icon="shield-half" label={`${trustScore}`} />
      )}
    </View>
  );
}
