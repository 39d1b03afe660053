// Activities as category pins, clustered where they are dense.
import { CATEGORY_LABELS } from '@nearby/core';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { cameraOver, kmPerPoint, type Area } from './geometry';
import { MapFrame } from './MapFrame';
import { MapSurface } from './MapSurface';
import { ClusterPin, Pin } from './Pin';
import { groupPins, indexPins, type MapPin } from './pinGroups';
import type { Camera, Marker } from './surface';
import { useCamera } from './useCamera';

interface Props {
  pins: readonly MapPin[];
  /** Framed whenever its values change. Handing back what `onMoved` reported moves nothing. */
  area: Area;
  selectedId: string | null;
  /** Null after a tap beside the pins. */
  onSelect: (id: string | null) => void;
  /** The area in view, after the person has panned or zoomed. */
  onMoved?: (area: Area) => void;
  bottomInset?: number;
}

export function PinsMap({ pins, area, selectedId, onSelect, onMoved, bottomInset }: Props) {
  const { width, height } = useWindowDimensions();
  // Headers and tab bars take about a third of the window's height.
  const mapHeight = (height * 2) / 3;
  const camera = useCamera(cameraOver(area, Math.min(width, mapHeight)));
  const index = useMemo(() => indexPins(pins), [pins]);

  function report(moved: Camera) {
    camera.setReported(moved.center);
    const radiusKm = (kmPerPoint(moved) * Math.hypot(width, mapHeight)) / 2;
    onMoved?.({ center: moved.center, radiusKm });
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
          onPress={() => onSelect(id)}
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
