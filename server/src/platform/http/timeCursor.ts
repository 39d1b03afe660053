// The cursor of a list that is ordered by a time, with ties broken by id.
import { idSchema, instantSchema } from '@nearby/core';
import { z } from 'zod';
import { readCursor } from './paging';

const key = z.tuple([instantSchema.transform((instant) => new Date(instant)), idSchema]);

export type TimeCursor = z.output<typeof key>;

export const readTimeCursor = (cursor: string | undefined) => readCursor(cursor, key);
