// Holds a server to the ledger, and settles each unanswered request as wholly saved or not at all.
import type { Activity, ActivityDetail, Message, Notification } from '@nearby/core';
import { expect } from 'vitest';
import { httpClient, succeeded } from '../../support';
import { idsOf } from '../../support/scene';
import { descriptionOf, recordState } from './ledger';
import type { Ledger, Member, Organiser, Upcoming } from './ledger';

const reader = (url: string) => (person: Member, path: string) =>
  succeeded(httpClient(url, person.token).get(path));
type Read = ReturnType<typeof reader>;

async function wholeList<Item>(read: Read, person: Member, path: string) {
  const items: Item[] = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await read(person, `${path}?limit=100&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

const wholeInbox = (read: Read, person: Member) =>
  wholeList<Notification>(read, person, '/notifications');

async function auditRoster(read: Read, activity: Upcoming) {
  const { host, regular, seats } = activity;
  const path = `/activities/${activity.id}`;
  const positions = [];
  for (const seat of seats) {
    const { viewer }: ActivityDetail = await read(seat.guest, path);
    const possible = [seat.state, seat.perhaps];
    if (possible.includes('waiting')) possible.push('joined');
    recordState(seat, viewer.state);
    expect(possible, 'a guest’s state').toContain(seat.state);
    if (viewer.waitlistPosition) positions.push(viewer.waitlistPosition);
  }

  const shown: ActivityDetail = await read(host, path);
  if (activity.perhaps && shown.description === descriptionOf(activity.perhaps)) {
    activity.edit = activity.perhaps;
  }
  activity.perhaps = undefined;

  const guests = (state: string) => seats.filter((s) => s.state === state).map((s) => s.guest);
  const [joined, waiting] = [[host, regular, ...guests('joined')], guests('waiting')];
  expect(shown).toMatchObject({
    description: descriptionOf(activity.edit),
    spots: activity.edit.spots,
    joinedCount: joined.length,
    waitlistCount: waiting.length,
  });
  expect(idsOf(shown.participants).sort()).toEqual(idsOf(joined).sort());
  expect(positions.sort((a, b) => a - b)).toEqual(waiting.map((_, index) => index + 1));
  if (waiting.length > 0) expect(shown.joinedCount, 'with people waiting').toBe(shown.spots);
}

async function auditThread(read: Read, { id, host, messages }: Upcoming) {
  const thread = await wholeList<Message>(read, host, `/activities/${id}/messages`);
  const texts = thread.map(({ text }) => text);
  for (const [text, isSaved] of messages) {
    if (isSaved || texts.includes(text)) messages.set(text, true);
    else messages.delete(text);
  }
  expect(texts.sort(), 'messages').toEqual([...messages.keys()].sort());
}

async function auditSeries(read: Read, organiser: Organiser) {
  const { host, follower, series, perhaps } = organiser;
  const dates = (await wholeList<Activity>(read, host, '/me/activities')).filter((a) => a.repeat);
  expect([series, perhaps], 'series, at two dates each').toContain(dates.length / 2);
  Object.assign(organiser, { series: dates.length / 2, perhaps: undefined });
  const matches = async () => (await wholeInbox(read, follower)).filter((n) => n.type === 'match');
  await expect.poll(matches, { interval: 500 }).toHaveLength(organiser.series);
}

async function auditSheets(read: Read, { sheets }: Ledger, person: Member) {
  const { items: ended } = await read(person, '/me/activities?when=past&limit=100');
  for (const sheet of sheets.filter(({ reviewer }) => reviewer === person)) {
    const { viewer } = ended.find(({ id }: ActivityDetail) => id === sheet.activityId);
    const saved = sheet.others.length - viewer.reviewsPending;
    if (saved > sheet.written.length) sheet.written.push(...(sheet.perhaps ?? []));
    sheet.perhaps = undefined;
    expect(saved, 'reviews saved').toBe(sheet.written.length);
  }
}

/** Worked out from the reviews alone, without the server's running totals. */
function profileOf({ sheets }: Ledger, person: Member) {
  const received = sheets.flatMap(({ reviewer, written }) =>
    written
      .filter((r) => r.revieweeId === person.id && !r.isAbsent)
      .map((r) => ({ ...r, reviewer })),
  );
  // Each reviewer works through their sheets in order, so their last review is the one that stands.
  const reviews = [...new Map(received.map((review) => [review.reviewer, review])).values()];
  const sum = (of: (stars: number) => number) => reviews.reduce((n, r) => n + of(r.stars), 0);
  const tagCounts: Record<string, number> = {};
  for (const tag of reviews.flatMap(({ tags }) => tags)) tagCounts[tag] = (tagCounts[tag] ?? 0) + 1;
  const points = sum((stars) => (stars >= 4 ? 3 : stars <= 2 ? -5 : 0));
  return {
    trustScore: Math.max(0, Math.min(100, 50 + points)),
    ratingCount: reviews.length,
    ratingAvg: expect.closeTo(sum((stars) => stars) / (reviews.length || 1), 1),
    reviewerCount: new Set(reviews.map(({ reviewer }) => reviewer)).size,
    tagCounts,
    activitiesAttended: sheets.filter(({ reviewer }) => reviewer === person).length,
  };
}

async function auditInbox(read: Read, { upcoming, sheets }: Ledger, person: Member) {
  const inbox = await wholeInbox(read, person);
  const expectEntries = (type: string, id: string, count: number) =>
    expect(
      inbox.filter((entry) => entry.type === type && entry.activityId === id).length,
      `${type} notifications`,
    ).toBe(count);

  for (const { id, host, regular, seats, edit, messages } of upcoming) {
    const seat = seats.find(({ guest }) => guest === person);
    if (seat) expectEntries('promoted', id, seat.promotions);
    if (person === regular) expectEntries('edited', id, Math.min(edit.number, 5));
    if (person === regular) expectEntries('message', id, Math.min(messages.size, 1));
    if (person === host) expectEntries('joined', id, 1 + seats.filter((s) => s.hasJoined).length);
  }
  for (const { reviewer, activityId } of sheets) {
    if (reviewer === person) expectEntries('reviewPrompt', activityId, 1);
  }
}

export async function audit(url: string, ledger: Ledger) {
  const read = reader(url);
  const forEveryone = (check: (person: Member) => Promise<unknown>) =>
    Promise.all(ledger.people.map(check));

  await Promise.all(ledger.upcoming.map((activity) => auditRoster(read, activity)));
  await Promise.all(ledger.upcoming.map((activity) => auditThread(read, activity)));
  await Promise.all(ledger.organisers.map((organiser) => auditSeries(read, organiser)));
  await forEveryone((person) => auditSheets(read, ledger, person));
  await forEveryone(async (person) => {
    // The sweep may still be catching up.
    const profile = expect.poll(() => read(person, '/me'), { interval: 250 });
    await profile.toMatchObject(profileOf(ledger, person));
    await auditInbox(read, ledger, person);
  });
}

/** Fails if the soak never did one of the things that it is there to check. */
export function summary({ upcoming, sheets, organisers }: Ledger) {
  const verdicts = sheets.flatMap(({ written }) => written);
  const total = (counts: number[]) => counts.reduce((sum, count) => sum + count, 0);
  const done = {
    edits: total(upcoming.map(({ edit }) => edit.number)),
    promotions: total(upcoming.flatMap(({ seats }) => seats.map((seat) => seat.promotions))),
    messages: total(upcoming.map(({ messages }) => messages.size)),
    series: total(organisers.map(({ series }) => series)),
    reviews: verdicts.filter(({ isAbsent }) => !isAbsent).length,
    marks: verdicts.filter(({ isAbsent }) => isAbsent).length,
  };
  expect(Object.values(done)).not.toContain(0);
  return Object.entries(done)
    .map(([what, count]) => `${count} ${what}`)
    .join(', ');
}
