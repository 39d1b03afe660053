// The host, with how many people have reviewed them and when the viewer last met them.
import { countOf, dateIn, formatMonth, type PublicUser } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { Avatar, Card, Row, TrustBadge } from '@/components';
import { profileQuery } from '@/data/people';
import { useReader } from '@/device/clock';

function useLastMeeting(hostId: string) {
  const last = useQuery(profileQuery(hostId)).data?.meetings[0];
  const today = useReader(({ now, timeZone }) => dateIn(now, timeZone));
  return last && `You met in ${formatMonth(dateIn(last.startAt, last.timezone), today)}`;
}

export function HostCard({ host }: { host: PublicUser }) {
  const navigation = useNavigation();
  const { id, displayName, reviewerCount, ageGroup } = host;
  const isDeleted = ageGroup === null;
  const reviews =
    reviewerCount === 0
      ? 'No reviews yet'
      : `Reviewed by ${countOf(reviewerCount, 'person', 'people')}`;
  const met = useLastMeeting(id);
  return (
    <Card>
      <Row
        role="link"
        leading={<Avatar person={host} size={48} />}
        title={`Hosted by ${displayName}`}
        subtitle={[reviews, met].filter(Boolean).join('\n')}
        trailing={!isDeleted && <TrustBadge person={host} />}
        onPress={isDeleted ? undefined : () => navigation.navigate('User', { id })}
      />
    </Card>
  );
}
