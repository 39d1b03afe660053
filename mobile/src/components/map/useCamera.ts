// Where a map has been sent, and where it last came to rest.
import { haversineKm, type Point } from '@nearby/core';
import { useState } from 'react';
import { clampZoom } from './geometry';
import type { Camera } from './surface';

/** Within two metres, since a caller may round what it hands back. */
const isSamePoint = (a: Point, b: Point) => haversineKm(a, b) < 0.002;

/** Goes to `wanted` whenever its values change, unless they only echo what the map reported. */
export function useCamera(wanted: Camera) {
  const [state, setState] = useState({ wanted, target: wanted, resting: wanted });
  const [reported, setReported] = useState<Point>();
  const { target, resting } = state;

  if (!isSamePoint(wanted.center, state.wanted.center) || wanted.zoom !== state.wanted.zoom) {
    const isEcho = reported && isSamePoint(reported, wanted.center);
    setState(isEcho ? { ...state, wanted } : { wanted, target: wanted, resting: wanted });
    setReported(undefined);
  }

  const moveTo = (camera: Camera) =>
    setState((known) => ({ ...known, target: camera, resting: camera }));

  return {
    target,
    resting,
    moveTo,
    setReported,
    restAt: (camera: Camera) => setState((known) => ({ ...known, resting: camera })),
    zoomBy(levels: number) {
      const camera = { ...resting, zoom: clampZoom(resting.zoom + levels) };
      moveTo(camera);
      return camera;
    },
  };
}
