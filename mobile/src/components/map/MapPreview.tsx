// A still picture of a place. Touches pass through it, so the page around it scrolls.
import type { Category, Point } from '@nearby/core';
import { StyleSheet, View } from 'react-native';
import { radii } from '@/theme';
import { MapFrame } from './MapFrame';
import { MapSurface } from './MapSurface';
import { Pin } from './Pin';
import { ZOOM } from './surface';
import { useCamera } from './useCamera';

interface Props {
  point: Point;
  category: Category;
  /** The place's name, for screen readers. */
  label: string;
}

export function MapPreview({ point, category, label }: Props) {
  const { target } = useCamera({ center: point, zoom: ZOOM.place });
  return (
    <View accessible role="img" aria-label={`Map of ${label}`}>
      <MapFrame style={styles.frame}>
        <MapSurface
          still
          camera={target}
          markers={[{ key: 'place', point, view: <Pin category={category} /> }]}
        />
      </MapFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 104, borderRadius: radii.control, pointerEvents: 'none' },
});
