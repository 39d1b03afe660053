// The host, with what other people's reviews say of them.
import { countOf, type PublicUser } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { Avatar, Card, Row, TrustBadge } from '@/components';

export function HostCard({ host }: { host: PublicUser }) {
  const navigation = useNavigation();
  const { id, displayName, ratingAvg, ratingCount, ageGroup } = host;
  const isDeleted = ageGroup === null;
  return (
    <Card>
      <Row
        role="link"
        leading={<Avatar person={host} size={48} />}
        title={`Hosted by ${displayName}`}
        subtitle={
          ratingCount === 0
            ? 'No reviews yet'
            : `${ratingAvg.toFixed(1)} stars · ${countOf(ratingCount, 'review')}`
        }
        trailing={!isDeleted && <TrustBadge person={host} />}
        onPress={isDeleted ? undefined : () => navigation.navigate('User', { id })}
      />
    </Card>
  );
}
