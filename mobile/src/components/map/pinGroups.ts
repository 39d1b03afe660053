// Which pins stand alone and which are clustered, for one camera.
import type { Category, Point } from '@nearby/core';
import Supercluster from 'supercluster';
import { fromLonLat, pointBeside, toLonLat } from './geometry';
import { ZOOM, type Camera } from './surface';

export interface MapPin extends Point {
  id: string;
  category: Category;
  title: string;
}

type PinGroup =
  | { key: string; point: Point; pin: MapPin }
  | { key: string; point: Point; members: MapPin[]; opensAtZoom: number };

const CLUSTER_RADIUS = 48;
const FAN_SPACING = 34;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export const indexPins = (pins: readonly MapPin[]) =>
  new Supercluster<{ pin: MapPin }>({ radius: CLUSTER_RADIUS, maxZoom: ZOOM.max }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: toLonLat(pin) },
    })),
  );

/** A sunflower's spiral keeps any number of pins evenly apart. */
const fanOut = (members: MapPin[], around: Camera) =>
  members.map((pin, place) => {
    const reach = FAN_SPACING * Math.sqrt(place + 0.5);
    const angle = place * GOLDEN_ANGLE;
    const point = pointBeside(around, reach * Math.cos(angle), reach * Math.sin(angle));
    return { key: pin.id, point: fromLonLat(toLonLat(point)), pin };
  });

/** The groups within `reach` points of the camera's centre. */
export function groupPins(index: ReturnType<typeof indexPins>, camera: Camera, reach: number) {
  // An engine may come to rest a hair short of the zoom that it was sent to.
  const level = Math.floor(camera.zoom + 0.01);
  const southWest = toLonLat(pointBeside(camera, -reach, -reach));
  const northEast = toLonLat(pointBeside(camera, reach, reach));

  return index
    .getClusters([...southWest, ...northEast], level)
    .flatMap(({ geometry, properties }): PinGroup[] => {
      if (!('cluster_id' in properties)) {
        return [{ key: properties.pin.id, point: properties.pin, pin: properties.pin }];
      }
      const { cluster_id: id } = properties;
      const point = fromLonLat(geometry.coordinates);
      const members = index.getLeaves(id, Infinity).map((leaf) => leaf.properties.pin);
      if (level >= ZOOM.fan) return fanOut(members, { center: point, zoom: camera.zoom });
      const opensAtZoom = Math.min(ZOOM.fan, index.getClusterExpansionZoom(id));
      return [{ key: `cluster ${id}`, point, members, opensAtZoom }];
    });
}
