// The map engine on phones: Mapbox, which needs a token.
import Mapbox, { Camera, MapView, MarkerView, PointAnnotation } from '@rnmapbox/maps';
import { useEffect, useRef, type ComponentRef } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { config } from '@/config';
import { makeStyles, space, useTheme } from '@/theme';
import { Text } from '../Text';
import { fromLonLat, toLonLat } from './geometry';
import { MapNotice } from './MapNotice';
import { MAPBOX_STYLES, MOVE_MS, ZOOM, type Marker, type SurfaceProps } from './surface';

export const isMapAvailable = Boolean(config.mapboxToken);

if (config.mapboxToken) {
  // Android builds a map to switch telemetry off, so the token must be there first.
  void Mapbox.setAccessToken(config.mapboxToken).then(() => Mapbox.setTelemetryEnabled(false));
}

export function MapSurface(props: SurfaceProps) {
  if (isMapAvailable) return <MapboxSurface {...props} />;
  return <MapNotice message="This build of the app has no map, because it has no Mapbox token." />;
}

function MapboxSurface({ camera, markers, still, bottomInset = 0, onTap, onRest }: SurfaceProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const lens = useRef<ComponentRef<typeof Camera>>(null);
  const touched = useRef(false);
  const animationDuration = useReducedMotion() || still ? 0 : MOVE_MS;
  const bottom = bottomInset + space.sm;

  useEffect(() => {
    touched.current = false;
    lens.current?.setCamera({ ...toStop(camera), animationMode: 'easeTo', animationDuration });
  }, [camera, animationDuration]);

  return (
    <>
      <MapView
        style={StyleSheet.absoluteFill}
        styleURL={`mapbox://styles/${MAPBOX_STYLES[scheme]}`}
        projection="mercator"
        scrollEnabled={!still}
        zoomEnabled={!still}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        attributionEnabled={!still}
        logoPosition={{ bottom, left: space.sm }}
        attributionPosition={{ bottom, right: space.sm }}
        // On Android a surface view ignores rounded corners, and a scrolling page takes the pan.
        surfaceView={false}
        requestDisallowInterceptTouchEvent={!still}
        onPress={({ geometry }) => onTap?.(fromLonLat(geometry.coordinates))}
        // By the time the map is idle, it may no longer remember the gesture.
        onCameraChanged={({ gestures }) => {
          if (gestures.isGestureActive) touched.current = true;
        }}
        onMapIdle={({ properties: { center, zoom } }) => {
          onRest?.({ center: fromLonLat(center), zoom }, touched.current);
          touched.current = false;
        }}
      >
        <Camera
          ref={lens}
          defaultSettings={toStop(camera)}
          minZoomLevel={ZOOM.min}
          maxZoomLevel={ZOOM.max}
        />
        {markers?.map(drawMarker)}
      </MapView>
      {/* Mapbox's own attribution is a button, which a still map could not open. */}
      {still && (
        <Text variant="label" color="muted" allowFontScaling={false} style={styles.credit}>
          © Mapbox © OpenStreetMap
        </Text>
      )}
    </>
  );
}

const toStop = ({ center, zoom }: SurfaceProps['camera']) => ({
  centerCoordinate: toLonLat(center),
  zoomLevel: zoom,
});

/** Only a PointAnnotation can be dragged, and only a MarkerView can hold a live button. */
function drawMarker({ key, point, view, raised, onDrop }: Marker) {
  const coordinate = toLonLat(point);
  return onDrop ? (
    <PointAnnotation
      key={key}
      id={key}
      coordinate={coordinate}
      draggable
      onDragEnd={({ geometry }) => onDrop(fromLonLat(geometry.coordinates))}
    >
      {view}
    </PointAnnotation>
  ) : (
    <MarkerView key={key} coordinate={coordinate} allowOverlap isSelected={raised}>
      {view}
    </MarkerView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
  },
}));
