// The town of a point, for pages that must not show the exact place.
import type { Point } from '@nearby/core';
import type { Context } from '../context';
import { timezoneAt } from './timezone';
import { surroundingsOf } from './towns/describe';
import { loadTowns } from './towns/indexFile';

/** Null at sea and in the wild. */
export async function townAt({ settings }: Context, point: Point): Promise<string | null> {
  return surroundingsOf(await loadTowns(settings), point, timezoneAt(point))?.town ?? null;
}
