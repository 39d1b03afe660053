// Explains location use before the system asks; afterwards, says why Global stands in for Nearby.
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, Card, Row } from '@/components';
import { locationSettingsAction } from '@/device/location';
import { LOCATION_PROBLEMS } from '@/device/locationAnswers';
import { space } from '@/theme';
import type { Search } from './useSearch';

interface Props {
  search: Search;
  onChooseTown: () => void;
  style: StyleProp<ViewStyle>;
}

export const WHY_LOCATION = 'Your position is used for the search. Nobody else sees it.';

export function LocationCard({ search: { problem, device }, onChooseTown, style }: Props) {
  if (!problem) return null;
  const unasked = problem === 'unasked';
  const settings = unasked ? undefined : locationSettingsAction(problem);
  // A page cannot open the browser's settings, and asking again does nothing until they change.
  const hint =
    problem === 'denied' && !settings ? ' Allow it in your browser’s site settings.' : '';
  const ask = {
    // Apple refuses a button that answers the system's question ahead of it.
    label: unasked ? 'Continue' : 'Try again',
    onPress: () => void device.ask(),
    busy: device.locating,
  };

  return (
    <Card role="status" style={style}>
      <Row
        icon="location"
        title={unasked ? 'See what is near you' : 'Showing Global'}
        subtitle={unasked ? WHY_LOCATION : LOCATION_PROBLEMS[problem] + hint}
      />
      <View style={styles.buttons}>
        <Button compact style={styles.button} {...(settings ?? ask)} />
        <Button
          compact
          variant="tinted"
          label="Choose a town"
          style={styles.button}
          onPress={onChooseTown}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
