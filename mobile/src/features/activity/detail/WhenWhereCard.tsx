// The time and the place, with a still map and the way there.
import {
  formatDistance,
  formatRepeat,
  formatRoughDistance,
  formatSpan,
  haversineKm,
  isPlaceHidden,
  publicPoint,
} from '@nearby/core';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Row, toast } from '@/components';
import { isMapAvailable, MapPreview } from '@/components/map';
import type { KnownActivity } from '@/data/activities';
import { useOrigin } from '@/data/useOrigin';
import { useReader } from '@/device/clock';
import { openDirections } from '@/device/directions';
import { space } from '@/theme';
import { OtherDates } from './OtherDates';
import type { DetailParts } from './parts';

export function WhenWhereCard({
  activity,
  parts,
}: {
  activity: KnownActivity;
  parts: DetailParts;
}) {
  const { placeName, address, timezone, category, lat, lon, repeat, series } = activity;
  const reader = useReader();
  const { headline, detail } = formatSpan(activity, timezone, reader);
  const repeats = repeat && series && formatRepeat(repeat, series.weekday);
  const origin = useOrigin();
  const [isPrivate, isHidden] = [activity.placeVisibility === 'guests', isPlaceHidden(activity)];
  const distanceOf = isPrivate ? formatRoughDistance : formatDistance;
  const distance =
    origin.point && distanceOf(haversineKm(origin.point, publicPoint(activity)), reader.unit);
  const away = distance && `${distance} ${origin.name ? `from ${origin.name}` : 'away'}`;
  const details = isHidden
    ? ['Guests get the address']
    : [address !== placeName && address, isPrivate && 'For guests only'];
  const showTheWay = () =>
    void openDirections(activity).catch(() => toast.error('This device has no maps app.'));

  return (
    <Card>
      <Row
        icon="calendar"
        title={headline}
        subtitle={[detail, repeats].filter(Boolean).join(' · ')}
      />
      {series && <OtherDates series={series} />}
      <Row
        icon={isHidden ? 'lock-closed' : 'location'}
        title={placeName}
        subtitle={[...details, away].filter(Boolean).join(' · ')}
      />
      {isMapAvailable && (
        <MapPreview point={{ lat, lon }} category={category} label={placeName} isArea={isHidden} />
      )}
      <View style={styles.actions}>
        <parts.AddToCalendarButton activity={activity} style={styles.action} />
        {!isHidden && (
          <Button
            compact
            variant="tinted"
            icon="navigate"
            label="Directions"
            style={styles.action}
            onPress={showTheWay}
          />
        )}
      </View>
      <parts.SendPlanButton activity={activity} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone, or with large text, the two stack.
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
