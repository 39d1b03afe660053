// What someone sends a friend before they meet strangers.
import { placeLine } from './address';
import type { Activity } from './contract/activities';
import { endOf } from './lifecycle';
import { isolated } from './text';
import { formatFixedStart } from './timeWords';

/** Times name their zone, since the friend may be anywhere. The point finds a place without a street. */
export function planInWords(activity: Activity) {
  const { title, host, lat, lon, startAt, timezone } = activity;
  return [
    `My plan: ${isolated(title)}`,
    `Host: ${isolated(host.displayName)}`,
    `Place: ${isolated(placeLine(activity))} (${lat.toFixed(5)}, ${lon.toFixed(5)})`,
    `Starts: ${formatFixedStart(startAt, timezone)}`,
    `Ends: ${formatFixedStart(endOf(activity), timezone)}`,
  ].join('\n');
}
