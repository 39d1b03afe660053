// Opens the way to a place in the device's own maps app.
import type { Point } from '@nearby/core';
import { Linking, Platform } from 'react-native';

type Destination = Point & { placeName: string };

/** Android reads the label from between brackets, which encodeURIComponent leaves alone. */
const encodeLabel = (text: string) => encodeURIComponent(text.replace(/[()]/g, ' '));

/** The route goes to the coordinates, since a name could match a place anywhere. */
function directionsUrl({ lat, lon, placeName }: Destination) {
  const at = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${at}&q=${encodeLabel(placeName)}`,
    android: `geo:${at}?q=${at}(${encodeLabel(placeName)})`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${at}`,
  });
}

/** Rejects on a phone that has no maps app. */
export const openDirections = (place: Destination) => Linking.openURL(directionsUrl(place));
