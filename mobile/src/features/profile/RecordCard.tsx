// How often a person turns up, and where the viewer has met them.
import {
  attendanceInWords,
  dateIn,
  formatLongDate,
  isolated,
  type Meeting,
  type PublicUser,
} from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { Card, Row, Text } from '@/components';
import type { KnownProfile } from '@/data/people';
import { useReader } from '@/device/clock';

function hostingInWords({ activitiesAttended, activitiesHosted }: PublicUser) {
  if (activitiesHosted === 0) return 'Activities attended';
  if (activitiesHosted < activitiesAttended) return `Hosted ${activitiesHosted} of them`;
  return 'As the host';
}

function MeetingRow({ meeting: { activityId, title, startAt, timezone } }: { meeting: Meeting }) {
  const navigation = useNavigation();
  const day = useReader(({ now }) =>
    formatLongDate(dateIn(startAt, timezone), dateIn(now, timezone)),
  );
  return (
    <Row
      role="link"
      icon="people"
      title={`You met at ${isolated(title)}`}
      subtitle={day}
      onPress={() => navigation.navigate('Activity', { id: activityId })}
    />
  );
}

export function RecordCard({ person }: { person: KnownProfile }) {
  const { meetings = [], meetingCount = 0 } = person;
  const attendance = attendanceInWords(person);
  const inAll = meetingCount > meetings.length ? `You have met ${meetingCount} times. ` : '';

  return (
    <Card>
      <Row
        icon="checkmark-done"
        title={attendance ?? 'No activities yet'}
        subtitle={attendance ? hostingInWords(person) : undefined}
      />
      {meetings.map((meeting) => (
        <MeetingRow key={meeting.activityId} meeting={meeting} />
      ))}
      {meetingCount > 0 && (
        <Text variant="caption">{`${inAll}Only the two of you see where you met.`}</Text>
      )}
    </Card>
  );
}
