// Mapbox: a camera that comes to rest where it is sent, and the gestures that a person can make.
import type { Point } from '@nearby/core';

type Stop = { centerCoordinate: number[]; zoomLevel: number };

export const mockMapbox = {
  token: undefined as string | undefined,
  telemetry: true,
  /** The props of the map that was drawn last, and where its camera is. */
  props: {} as Record<string, CallableFunction | undefined>,
  stop: undefined as Stop | undefined,
};

/** Mapbox may report idleness after it has forgotten the gesture. */
function mockMove(stop: Stop, isGestureActive: boolean) {
  mockMapbox.stop = stop;
  const properties = { center: stop.centerCoordinate, zoom: stop.zoomLevel };
  mockMapbox.props.onCameraChanged?.({ properties, gestures: { isGestureActive } });
  mockMapbox.props.onMapIdle?.({ properties, gestures: { isGestureActive: false } });
}

export const pointFeature = ({ lat, lon }: Point) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lon, lat] },
});

export const panMapTo = ({ lat, lon }: Point) =>
  mockMove({ centerCoordinate: [lon, lat], zoomLevel: mockMapbox.stop!.zoomLevel }, true);

export const tapMapAt = (point: Point) => mockMapbox.props.onPress?.(pointFeature(point));

jest.mock('@rnmapbox/maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const viewNamed = (testID: string) =>
    function Drawn(props: object) {
      return createElement(View, { ...props, testID });
    };

  return {
    __esModule: true,
    default: {
      setAccessToken: async (token: string) => (mockMapbox.token = token),
      setTelemetryEnabled(enabled: boolean) {
        if (!mockMapbox.token) throw new Error('Using MapView requires a valid access token.');
        mockMapbox.telemetry = enabled;
      },
    },
    MapView(props: typeof mockMapbox.props) {
      if (!mockMapbox.token) throw new Error('Using MapView requires a valid access token.');
      Object.assign(mockMapbox, { props });
      return createElement(View, { ...props, testID: 'mapbox' });
    },
    Camera({ ref }: { ref: React.Ref<unknown> }) {
      useImperativeHandle(ref, () => ({ setCamera: (stop: Stop) => mockMove(stop, false) }));
      return null;
    },
    MarkerView: viewNamed('mapbox-marker'),
    PointAnnotation: viewNamed('mapbox-annotation'),
  };
});
