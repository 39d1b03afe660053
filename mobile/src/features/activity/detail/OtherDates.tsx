// Links to the other dates of a series.
import { formatStart, type Series } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { Row } from '@/components';
import { useReader } from '@/device/clock';
import type { StackNavigation } from '@/navigation/screens';

export function OtherDates({ series }: { series: Series }) {
  const navigation = useNavigation<StackNavigation>();
  const reader = useReader();
  return series.otherDates.map(({ id, startAt, timezone }) => (
    <Row
      key={id}
      role="link"
      icon="repeat"
      title={`Also: ${formatStart(startAt, timezone, reader)}`}
      subtitle="Each date has its own spots"
      onPress={() => navigation.push('Activity', { id })}
    />
  ));
}
