// Reads activities for the person who is signed in.
import { type ActivityDetail, type MyActivitiesQuery, type Point } from '@nearby/core';
import type { Viewer } from '../accounts/sessions';
import type { Context } from '../context';
import { toPage } from '../../platform/http/paging';
import { readTimeCursor } from '../../platform/http/timeCursor';
import { activityNotFound } from './activityAccess';
import { findDetail, findOwnActivities } from './activityQueries';
import { toActivity, traitsOf } from './activityView';
import { guestListFor, waitlistFor } from './guestList';

async function describe(context: Context, viewer: Viewer, id: string, position?: Point) {
  const now = context.clock.now();
  const [row] = await findDetail(context.database.db, { id, viewerId: viewer.id, now });
  if (!row || row.fields.status === 'hidden') throw activityNotFound();

  const traits = traitsOf(viewer, now);
  const detail: ActivityDetail = {
    ...toActivity(row, { traits, now, position }),
    ...guestListFor(row, traits, now),
    series: row.series,
    guestsInvited: row.guestsInvited,
    ...(row.waiting && waitlistFor(row.waiting, now)),
    waitlistCount: row.waitlistCount,
    cancelReason: row.cancelReason,
  };
  return { detail, visible: row.visible };
}

export async function readActivity(context: Context, viewer: Viewer, id: string, position?: Point) {
  const { detail, visible } = await describe(context, viewer, id, position);
  if (!visible) throw activityNotFound();
  return detail;
}

/** Leaving can put an activity out of sight, behind a block. The change still succeeded. */
export async function readChanged(context: Context, viewer: Viewer, id: string) {
  const { detail, visible } = await describe(context, viewer, id);
  if (visible) return detail;
  const { code, message } = activityNotFound();
  return { ...detail, viewer: { ...detail.viewer, joinRefusal: { code, message } } };
}

export async function listOwnActivities(
  context: Context,
  viewer: Viewer,
  query: MyActivitiesQuery,
) {
  const now = context.clock.now();
  const after = readTimeCursor(query.cursor);
  const rows = await findOwnActivities(context.database, {
    ...query,
    viewerId: viewer.id,
    now,
    after,
  });
  const traits = traitsOf(viewer, now);
  return toPage(rows, {
    limit: query.limit,
    keyOf: ({ fields }) => [fields.startAt, fields.id],
    toItem: (row) => toActivity(row, { traits, now }),
  });
}
