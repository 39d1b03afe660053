// The map without a token: bundled coastlines and our own town names, with no outside request.
import type { Bounds } from '@nearby/core';
import type { GeoJSONSource, Map as LibreMap, StyleSpecification } from 'maplibre-gl';
import { readTowns } from '@/data/places';
import type { Colors } from '@/theme';
import { toLonLat, wrapLon } from '../geometry';

const GRID_SIZE = 64;
const PIN_SIZE = 36;

const NOTHING: GeoJSON.FeatureCollection = { type: 'FeatureCollection', features: [] };

const outlineStyle = (colors: Colors): StyleSpecification => ({
  version: 8,
  sources: {
    land: { type: 'geojson', data: NOTHING, maxzoom: 10, attribution: 'Natural Earth' },
    towns: { type: 'geojson', data: NOTHING, attribution: '© GeoNames' },
  },
  layers: [
    { id: 'ground', type: 'background', paint: { 'background-color': colors.land } },
    { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': colors.land } },
    {
      id: 'towns',
      type: 'symbol',
      source: 'towns',
      layout: {
        'text-field': ['get', 'name'],
        // Without a glyph server, MapLibre draws text in the device's own font.
        'text-font': ['system-ui', 'sans-serif'],
        'text-size': ['step', ['get', 'rank'], 15, 1, 12],
        'text-padding': 6,
        'symbol-sort-key': ['get', 'rank'],
      },
      paint: {
        'text-color': colors.muted,
        'text-halo-color': colors.land,
        'text-halo-width': 1.5,
      },
    },
  ],
});

/** Replaces the map's style, and leaves its camera and markers alone. Returns how to stop. */
export function drawOutlineMap(map: LibreMap, colors: Colors, { hasCentralPin = false }) {
  // Whatever fails to load leaves plain ground, on which the pins still work.
  const ignore = () => undefined;
  let request: AbortController | undefined;
  const nameTowns = () => {
    request?.abort();
    request = new AbortController();
    drawTowns(map, hasCentralPin, request.signal).catch(ignore);
  };
  const draw = () => {
    drawGrid(map, colors);
    if (hasCentralPin) makeRoomForPin(map);
    drawCoasts(map, colors).catch(ignore);
    map.on('moveend', nameTowns);
    nameTowns();
  };

  map.once('style.load', draw);
  map.setStyle(outlineStyle(colors), { diff: false });
  return () => void map.off('style.load', draw).off('moveend', nameTowns);
}

/** Squared paper shows that the map is moving where there is nothing else to see. */
function drawGrid(map: LibreMap, colors: Colors) {
  const pen = new OffscreenCanvas(GRID_SIZE, GRID_SIZE).getContext('2d');
  if (!pen) return;
  pen.fillStyle = colors.grid;
  pen.fillRect(0, 0, GRID_SIZE, 1);
  pen.fillRect(0, 1, 1, GRID_SIZE);
  map.addImage('grid', pen.getImageData(0, 0, GRID_SIZE, GRID_SIZE));
  map.addLayer(
    { id: 'grid', type: 'background', paint: { 'background-pattern': 'grid' } },
    'towns',
  );
}

/** Names step aside for an invisible symbol, which is placed first and has no name itself. */
function makeRoomForPin(map: LibreMap) {
  map.addImage('clearing', new ImageData(PIN_SIZE, PIN_SIZE));
  map.setLayoutProperty('towns', 'icon-image', ['case', ['has', 'name'], '', 'clearing']);
  map.setLayoutProperty('towns', 'text-variable-anchor', ['center', 'top', 'bottom']);
  map.setLayoutProperty('towns', 'text-radial-offset', 2.4);
}

async function drawCoasts(map: LibreMap, colors: Colors) {
  const { land } = await import('./land');
  await map.getSource<GeoJSONSource>('land')?.setData(land, true);
  // Until the land has been drawn, a blue ground would put every town at sea.
  map.triggerRepaint();
  await map.once('idle');
  // The coast is right to about a kilometre, so close up it fades rather than drown a harbour.
  const { water, land: ground } = colors;
  const fading = ['interpolate', ['linear'], ['zoom'], 12, water, 13.5, ground];
  map.setPaintProperty('ground', 'background-color', fading);
}

function boundsInView(map: LibreMap): Bounds {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  if (east - west >= 360) return { south, north, west: -180, east: 180 };
  return { south, north, west: wrapLon(west), east: wrapLon(east) };
}

async function drawTowns(map: LibreMap, hasCentralPin: boolean, signal: AbortSignal) {
  const { items } = await readTowns(boundsInView(map), signal);
  const features = items.map((town, rank) => featureAt(toLonLat(town), { name: town.name, rank }));
  if (hasCentralPin) features.push(featureAt(map.getCenter().toArray(), { rank: -1 }));
  map.getSource<GeoJSONSource>('towns')?.setData({ type: 'FeatureCollection', features });
}

const featureAt = (
  coordinates: number[],
  properties: GeoJSON.GeoJsonProperties,
): GeoJSON.Feature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates },
});
