// Draws one of the app's own views at a point on a MapLibre map.
import { Marker as LibrePin, type Map as LibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { fromLonLat } from '../geometry';
import type { Marker } from '../surface';

export function LibreMarker({ map, marker }: { map: LibreMap; marker: Marker }) {
  const { point, view, raised, onDrop } = marker;
  const [pin] = useState(() => new LibrePin({ element: document.createElement('div') }));

  useEffect(() => {
    pin.setLngLat([point.lon, point.lat]);
    pin.getElement().style.setProperty('z-index', raised ? '1' : '0');
  }, [pin, point.lat, point.lon, raised]);

  useEffect(() => {
    pin.addTo(map);
    // MapLibre makes a nameless button of the wrapper, round the real one.
    for (const name of ['role', 'aria-label']) pin.getElement().removeAttribute(name);
    return () => void pin.remove();
  }, [pin, map]);

  useEffect(() => {
    if (!onDrop) return;
    pin.setDraggable(true);
    return pin.on('dragend', () => onDrop(fromLonLat(pin.getLngLat().toArray()))).unsubscribe;
  }, [pin, onDrop]);

  return createPortal(view, pin.getElement());
}
