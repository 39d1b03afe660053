// What each platform's map engine must do. Everything above it is shared.
import type { Point } from '@nearby/core';
import type { ReactElement } from 'react';
import { config } from '@/config';

/** `place` shows one spot: among its streets with tiles, and among its towns without. */
export const ZOOM = { min: 0, place: config.mapboxToken ? 14.5 : 10, max: 18 };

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
