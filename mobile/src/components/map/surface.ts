// What each platform's map engine must do. Everything above it is shared.
import type { Point } from '@nearby/core';
import type { ReactElement } from 'react';
import { config } from '@/config';

export const mapHasStreets = Boolean(config.mapboxToken);

/**
 * `place` shows one spot. From `fan` on, clusters fan out, since no zoom would part activities at
 * the same address. Without tiles there are no streets to see, so both stay among the towns.
 */
export const ZOOM = {
  min: 0,
  max: 18,
  ...(mapHasStreets ? { place: 14.5, fan: 15 } : { place: 10, fan: 12 }),
};

export const MOVE_MS = 400;

export interface Camera {
  center: Point;
  zoom: number;
}

export interface Marker {
  key: string;
  point: Point;
  view: ReactElement;
  /** Drawn above its neighbours. */
  raised?: boolean;
  /** Makes the marker draggable. */
  onDrop?: (point: Point) => void;
}

export interface SurfaceProps {
  /** The map travels to each new object, and stays where people move it in between. */
  camera: Camera;
  markers?: Marker[];
  still?: boolean;
  /** The height of whatever covers the map's foot, which the attribution must clear. */
  bottomInset?: number;
  onTap?: (point: Point) => void;
  onRest?: (camera: Camera, movedByHand: boolean) => void;
}

/** Mapbox's own styles, for each theme. */
export const MAPBOX_STYLES = { light: 'mapbox/streets-v12', dark: 'mapbox/dark-v11' };
