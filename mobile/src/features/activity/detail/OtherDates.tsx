// How often an activity repeats, with a link to each of its other dates.
import { formatRepeat, formatStart, type ActivityDetail } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { Card, Row } from '@/components';
import { useReader } from '@/device/clock';
import type { StackNavigation } from '@/navigation/screens';

export function OtherDates({ detail: { series, repeat } }: { detail: ActivityDetail }) {
  const navigation = useNavigation<StackNavigation>();
  const reader = useReader();
  if (!series?.otherDates.length) return null;
  return (
    <Card>
      {series.otherDates.map(({ id, startAt, timezone }, index) => (
        <Row
          key={id}
          role="link"
          icon="repeat"
          title={repeat && index === 0 ? formatRepeat(repeat, series.weekday) : 'Another date'}
          subtitle={`Also on: ${formatStart(startAt, timezone, reader)}`}
          onPress={() => navigation.push('Activity', { id })}
        />
      ))}
    </Card>
  );
}
