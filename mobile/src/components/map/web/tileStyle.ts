// Mapbox's streets, as raster tiles from its Static Tiles API.
import type { StyleSpecification } from 'maplibre-gl';
import type { Theme } from '@/theme';
import { MAPBOX_STYLES } from '../surface';

const attribution = Object.entries({
  '© Mapbox': 'https://www.mapbox.com/about/maps',
  '© OpenStreetMap': 'https://www.openstreetmap.org/copyright',
  'Improve this map': 'https://apps.mapbox.com/feedback/',
})
  .map(([name, url]) => `<a href="${url}" target="_blank" rel="noreferrer">${name}</a>`)
  .join(' ');

export const tileStyle = (token: string, { scheme }: Theme): StyleSpecification => ({
  version: 8,
  sources: {
    streets: {
      type: 'raster',
      tiles: [
        `https://api.mapbox.com/styles/v1/${MAPBOX_STYLES[scheme]}/tiles/512/{z}/{x}/{y}@2x?access_token=${token}`,
      ],
      attribution,
    },
  },
  layers: [{ id: 'streets', type: 'raster', source: 'streets' }],
});
