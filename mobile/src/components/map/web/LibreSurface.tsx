// A MapLibre map, driven by the same props as the phone's.
import 'maplibre-gl/dist/maplibre-gl.css';
import './ornaments.css';
import { Map as LibreMap, ScaleControl, setWorkerCount } from 'maplibre-gl';
import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { config } from '@/config';
import { deviceUnit } from '@/device/units';
import { useTheme } from '@/theme';
import { fromLonLat, toLonLat } from '../geometry';
import { MapNotice } from '../MapNotice';
import { MOVE_MS, ZOOM, type SurfaceProps } from '../surface';
import { LibreMarker } from './LibreMarker';
import { drawOutlineMap } from './outlineMap';
import { tileStyle } from './tileStyle';

// With one worker, the town names would wait seconds for the coasts to be cut into tiles.
setWorkerCount(2);

/** Throws where the browser has no WebGL. */
function createMap(container: HTMLElement, { camera, still }: SurfaceProps) {
  const map = new LibreMap({
    container,
    center: toLonLat(camera.center),
    zoom: camera.zoom,
    minZoom: ZOOM.min,
    maxZoom: ZOOM.max,
    interactive: !still,
    dragRotate: false,
    touchPitch: false,
    attributionControl: { compact: false },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  const unit = deviceUnit() === 'mi' ? 'imperial' : 'metric';
  if (!still) map.addControl(new ScaleControl({ maxWidth: 64, unit }), 'top-left');
  return map;
}

export function LibreSurface(props: SurfaceProps) {
  const { camera, markers, still, bottomInset = 0, onTap, onRest } = props;
  const theme = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap | 'unsupported'>();
  const ready = typeof map === 'object' ? map : undefined;

  const open = useLatestCallback((element: HTMLElement) => {
    try {
      const opened = createMap(element, props);
      setMap(opened);
      return () => opened.remove();
    } catch {
      setMap('unsupported');
    }
  });
  useEffect(() => (container.current ? open(container.current) : undefined), [open]);

  useEffect(() => {
    if (!ready) return;
    if (!config.mapboxToken) return drawOutlineMap(ready, theme.colors, { hasCentralPin: still });
    ready.setStyle(tileStyle(config.mapboxToken, theme));
  }, [ready, theme, still]);

  useEffect(() => {
    const duration = still ? 0 : MOVE_MS;
    ready?.easeTo({ center: toLonLat(camera.center), zoom: camera.zoom, duration });
  }, [ready, camera, still]);

  useEffect(() => {
    const corner = container.current?.querySelector<HTMLElement>('.maplibregl-ctrl-bottom-right');
    corner?.style.setProperty('bottom', `${bottomInset}px`);
  }, [ready, bottomInset]);

  useEffect(() => {
    if (!ready) return;
    const subscriptions = [
      ready.on('click', ({ lngLat, originalEvent }) => {
        // Clicks on markers bubble up to the map.
        if (originalEvent.target === ready.getCanvas()) onTap?.(fromLonLat(lngLat.toArray()));
      }),
      ready.on('moveend', ({ originalEvent }) => {
        const center = fromLonLat(ready.getCenter().toArray());
        onRest?.({ center, zoom: ready.getZoom() }, originalEvent !== undefined);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [ready, onTap, onRest]);

  if (map === 'unsupported') return <MapNotice message="This browser cannot draw the map." />;
  return (
    <div ref={container} inert={still} style={{ position: 'absolute', inset: 0, zIndex: 0 }}>
      {ready &&
        markers?.map((marker) => <LibreMarker key={marker.key} map={ready} marker={marker} />)}
    </div>
  );
}
