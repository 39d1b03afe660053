// Activities as category pins, clustered where they are dense.
import { CATEGORY_LABELS, LIMITS, type Point } from '@nearby/core';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Touchable } from '../Touchable';
import { cameraOver, kmPerPoint, pointBeside, type Area } from './geometry';
import { MapFrame } from './MapFrame';
import { MapSurface } from './MapSurface';
import { ClusterPin, HereDot, Pin } from './Pin';
import { groupPins, indexPins, type MapPin } from './pinGroups';
import type { Camera, Marker } from './surface';
import { useCamera } from './useCamera';

/** A tapped pin comes to rest this far above the middle, clear of the card that it opens. */
const LIFT = 110;
/** Left free above and below the framed area, for the credits and the count of pins. */
const MARGIN = 75;

interface Props {
  pins: readonly MapPin[];
  /** Framed whenever its values change. Handing back what `onMoved` reported moves nothing. */
  area: Area;
  /** The device's position. */
  here?: Point;
  selectedId: string | null;
  /** Null after a tap beside the pins. */
  onSelect: (id: string | null) => void;
  /** The area in view, no smaller than the smallest search, after a pan or a zoom. */
  onMoved?: (area: Area) => void;
  bottomInset?: number;
}

export function PinsMap({ pins, area, here, selectedId, onSelect, onMoved, bottomInset }: Props) {
  const { width, height } = useWindowDimensions();
  // Headers and tab bars take about a third of the window's height.
  const mapHeight = (height * 2) / 3;
  const camera = useCamera(cameraOver(area, Math.min(width, mapHeight - 2 * MARGIN)));
  const index = useMemo(() => indexPins(pins), [pins]);

  function report(moved: Camera) {
    const viewKm = (kmPerPoint(moved) * Math.hypot(width, mapHeight)) / 2;
    camera.setReported(moved.center);
    onMoved?.({ center: moved.center, radiusKm: Math.max(Math.ceil(viewKm), LIMITS.radiusKm.min) });
  }

  function select(id: string, point: Point) {
    const { zoom } = camera.resting;
    camera.moveTo({ center: pointBeside({ center: point, zoom }, 0, -LIFT), zoom });
    onSelect(id);
  }

  const markers = groupPins(index, camera.resting, Math.max(width, height)).map((group): Marker => {
    const { key, point } = group;
    if ('pin' in group) {
      const { id, title, category } = group.pin;
      const selected = id === selectedId;
      const view = (
        <Touchable
          haptic
          aria-label={`${title}, ${CATEGORY_LABELS[category]}`}
          aria-expanded={selected}
          onPress={() => select(id, point)}
        >
          <Pin category={category} selected={selected} />
        </Touchable>
      );
      return { key, point, view, raised: selected };
    }
    const { members, opensAtZoom } = group;
    const view = (
      <Touchable
        aria-label={`${members.length} activities here`}
        accessibilityHint="Zooms in on them"
        onPress={() => camera.moveTo({ center: point, zoom: opensAtZoom })}
      >
        <ClusterPin count={members.length} selected={members.some(({ id }) => id === selectedId)} />
      </Touchable>
    );
    return { key, point, view };
  });

  if (here) markers.unshift({ key: 'here', point: here, view: <HereDot /> });

  return (
    <MapFrame style={styles.fill} onZoom={(levels) => report(camera.zoomBy(levels))}>
      <MapSurface
        camera={camera.target}
        markers={markers}
        bottomInset={bottomInset}
        onTap={() => onSelect(null)}
        onRest={(resting, movedByHand) => {
          camera.restAt(resting);
          if (movedByHand) report(resting);
        }}
      />
    </MapFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
