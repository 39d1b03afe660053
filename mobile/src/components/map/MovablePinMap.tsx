// A map with one pin, which a tap or a drag moves.
import type { Category, Point } from '@nearby/core';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '@/device/haptics';
import { radii } from '@/theme';
import { cameraOver, type Area } from './geometry';
import { MapFrame } from './MapFrame';
import { MapSurface } from './MapSurface';
import { Pin } from './Pin';
import { ZOOM } from './surface';
import { useCamera } from './useCamera';

const USUAL_WIDTH = 320;

interface Props {
  /** The map follows it, except when the person put it there on this map. */
  pin: Point | null;
  /** Shown for as long as there is no pin. */
  area: Area;
  category?: Category;
  onMove: (point: Point) => void;
  /** Give it a height. */
  style: StyleProp<ViewStyle>;
}

export function MovablePinMap({ pin, area, category, onMove, style }: Props) {
  const camera = useCamera(pin ? { center: pin, zoom: ZOOM.place } : cameraOver(area, USUAL_WIDTH));

  function move(point: Point) {
    haptics.select();
    camera.setReported(point);
    onMove(point);
  }

  const view = (
    <View accessible role="img" aria-label="Meeting point">
      <Pin draggable category={category} />
    </View>
  );
  return (
    <MapFrame style={[{ borderRadius: radii.control }, style]} onZoom={camera.zoomBy}>
      <MapSurface
        camera={camera.target}
        markers={pin ? [{ key: `pin ${category}`, point: pin, view, onDrop: move }] : []}
        onTap={move}
        onRest={camera.restAt}
      />
    </MapFrame>
  );
}
