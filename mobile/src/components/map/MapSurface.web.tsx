// The map engine in a browser: MapLibre, which is downloaded only when a map is first shown.
import { useQuery } from '@tanstack/react-query';
import { MapNotice } from './MapNotice';
import type { SurfaceProps } from './surface';

export const isMapAvailable = true;

const loadEngine = () => import('./web/LibreSurface');

export function MapSurface(props: SurfaceProps) {
  // As a query, a download that fails is tried again when the connection returns.
  const engine = useQuery({
    queryKey: ['map', 'engine'],
    queryFn: loadEngine,
    staleTime: Infinity,
  });
  if (engine.data) return <engine.data.LibreSurface {...props} />;
  if (engine.isFetching) return null;
  return <MapNotice message="The map did not load. It will when you are back online." />;
}
