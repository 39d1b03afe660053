// The credit that the licences of the places index ask for, wherever its results show.
import { Text } from './Text';

export function PlaceCredits() {
  return (
    <Text variant="label" color="muted" style={{ fontWeight: '500' }}>
      Places from GeoNames (CC BY 4.0) and © OpenStreetMap contributors (ODbL)
    </Text>
  );
}
