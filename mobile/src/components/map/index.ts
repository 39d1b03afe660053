export { areaAround, type Area } from './geometry';
export { MapPreview } from './MapPreview';
export { isMapAvailable } from './MapSurface';
export { MovablePinMap } from './MovablePinMap';
export { PinsMap } from './PinsMap';
export type { MapPin } from './pinGroups';
export { mapHasStreets } from './surface';
