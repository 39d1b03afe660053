// A still picture of a place. Touches pass through it, so the page around it scrolls.
import { STAND_IN_REACH_KM, type Category, type Point } from '@nearby/core';
import { View } from 'react-native';
import { makeStyles, radii } from '@/theme';
import { cameraOver } from './geometry';
import { MapFrame } from './MapFrame';
import { MapSurface } from './MapSurface';
import { Pin } from './Pin';
import { mapHasStreets, ZOOM } from './surface';
import { useCamera } from './useCamera';

/** Without streets, the map must reach the nearest names. */
const AREA_WIDTH = mapHasStreets ? 88 : 48;

interface Props {
  point: Point;
  category: Category;
  /** The place's name, for screen readers. */
  label: string;
  /** The point is a stand-in: a circle, drawn to scale, shows where the door can be. */
  isArea?: boolean;
}

export function MapPreview({ point, category, label, isArea }: Props) {
  const styles = useStyles();
  const { target } = useCamera(
    isArea
      ? cameraOver({ center: point, radiusKm: STAND_IN_REACH_KM }, AREA_WIDTH)
      : { center: point, zoom: ZOOM.place },
  );
  const view = isArea ? <View style={styles.area} /> : <Pin category={category} />;
  return (
    <View accessible role="img" aria-label={`Map of ${isArea ? 'the area: ' : ''}${label}`}>
      <MapFrame style={styles.frame}>
        <MapSurface
          still
          camera={target}
          markers={[{ key: isArea ? 'area' : 'place', point, view }]}
        />
      </MapFrame>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { height: 104, borderRadius: radii.control, pointerEvents: 'none' },
  area: {
    width: AREA_WIDTH,
    height: AREA_WIDTH,
    borderRadius: AREA_WIDTH / 2,
    borderWidth: 2,
    borderColor: colors.rose,
    backgroundColor: `${colors.rose}33`,
  },
}));
