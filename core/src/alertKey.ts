// Tells alerts apart, so that the app knows which search is saved and the server saves it once.
import type { Alert, NewAlert } from './contract/alerts';
import { alertCentre } from './publicPlace';
import { searchPhrases } from './searchWords';

export type AlertCriteria = Partial<NewAlert>;

/** The same for what is sent and for what is stored of it. */
export function alertKey(alert: AlertCriteria | Omit<Alert, 'host' | 'createdAt'>) {
  const { hostId, lat, lon, radiusKm, q, category = [], timeOfDay = [], ownGender } = alert;
  const isGlobal = 'scope' in alert && alert.scope === 'global';
  const hasArea = !isGlobal && typeof lat === 'number' && typeof lon === 'number';
  const area = hasArea && [alertCentre({ lat, lon }), radiusKm];
  const sets = [searchPhrases(q), category, timeOfDay].map((values) => [...values].sort());
  return JSON.stringify([hostId, area, sets, !!ownGender]);
}
