// Says why Global is shown in place of Nearby, and offers the way back.
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '@/components';
import { locationSettingsAction } from '@/device/location';
import { LOCATION_PROBLEMS } from '@/device/locationAnswers';
import type { Discover } from './useDiscover';

export function LocationBanner({
  discover,
  style,
}: {
  discover: Discover;
  style: StyleProp<ViewStyle>;
}) {
  const { problem, askForLocation: onPress } = discover;
  if (!problem) return null;
  if (problem === 'unasked') {
    return (
      <Notice
        icon="location"
        style={style}
        title="See what is near you"
        message="Your position is used for the search, and never stored."
        action={{ label: 'Allow location', onPress }}
      />
    );
  }
  return (
    <Notice
      icon="location"
      style={style}
      title="Showing Global"
      message={LOCATION_PROBLEMS[problem]}
      action={locationSettingsAction(problem) ?? { label: 'Try again', onPress }}
    />
  );
}
