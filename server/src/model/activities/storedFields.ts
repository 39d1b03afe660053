// An activity's own fields. Core's schema is their one list, and each is the column of its name.
import { storedActivitySchema, type StoredActivity } from '@nearby/core';
import { rowJson } from '../../platform/db/rowJson';

const FIELDS = storedActivitySchema.keyof().options;

/** For the `activities` row named `alias`. */
export const activityJson = (alias: string) => rowJson<StoredActivity>(alias, FIELDS);
