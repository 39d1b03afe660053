// Alerts: a saved search, or a followed host.
import * as z from 'zod';
import { CATEGORIES, TIMES_OF_DAY } from '../vocabulary';
import { hasArea, searchSchema } from './discovery';
import { publicUserSchema } from './people';

export const newAlertSchema = searchSchema
  .check(...hasArea)
  .refine(
    ({ hostId, lat, q, category, timeOfDay, ownGender }) =>
      !hostId || !(lat !== undefined || q || category?.length || timeOfDay?.length || ownGender),
    { path: ['hostId'], error: 'An alert is for a host or for a search, not both.' },
  );
export type NewAlert = z.output<typeof newAlertSchema>;

export const alertSchema = z.object({
  id: z.string(),
  /** Both are null for a search. */
  hostId: z.string().nullable(),
  host: publicUserSchema.nullable(),
  /** The centre as `alertCentre` rounds it. All four are null for a host or a global search. */
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  radiusKm: z.number().nullable(),
  town: z.string().nullable(),
  q: z.string(),
  category: z.array(z.enum(CATEGORIES)),
  timeOfDay: z.array(z.enum(TIMES_OF_DAY)),
  ownGender: z.boolean(),
  createdAt: z.string(),
});
export type Alert = z.output<typeof alertSchema>;
