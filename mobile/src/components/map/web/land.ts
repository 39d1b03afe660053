// The world's land, from Natural Earth. It is large, so it is imported only on demand.
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/land-10m.json';
import { flatRing } from './flatRing';

const topology = atlas as unknown as Topology<{ land: GeometryCollection }>;

const polygons = feature(topology, topology.objects.land).features.flatMap(({ geometry }) =>
  geometry.type === 'MultiPolygon' ? geometry.coordinates : [],
);

/** A feature for each island, so that a tile is cut from the few that touch it. */
export const land: GeoJSON.FeatureCollection = {
  type: 'FeatureCollection',
  features: polygons.map((rings) => ({
    type: 'Feature',
    properties: null,
    geometry: { type: 'Polygon', coordinates: rings.map(flatRing) },
  })),
};
