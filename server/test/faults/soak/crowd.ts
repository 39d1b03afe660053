// Everyone joins, leaves, publishes, edits, writes and reviews at once, and keeps the ledger.
import { randomUUID } from 'node:crypto';
import { LIMITS, REVIEW_TAGS } from '@nearby/core';
import { expect } from 'vitest';
import { activityBodyAt, httpClient } from '../../support';
import { dice } from '../samples';
import { descriptionOf, recordState } from './ledger';
import type { Ledger, Member, Organiser, Seat, Sheet, Upcoming } from './ledger';

/** The request may or may not have been saved. */
class Unanswered extends Error {}

interface Turn {
  roll: ReturnType<typeof dice>;
  /** Resolves to the answer's body, or to nothing if the request was refused. */
  write(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<{ viewer: { state: string } } | undefined>;
}

async function changeSeat({ roll, write }: Turn, { id }: Upcoming, seat: Seat) {
  async function ask(method: string, action: string, leadsTo: string) {
    seat.perhaps = leadsTo;
    const activity = await write(method, `/activities/${id}/${action}`);
    if (activity) recordState(seat, activity.viewer.state);
    seat.perhaps = undefined;
    return activity;
  }
  if (seat.state === 'joined') await ask('POST', 'leave', 'none');
  else if (seat.state === 'none') {
    if (!(await ask('POST', 'join', 'joined'))) await ask('POST', 'waitlist', 'waiting');
  } else if (roll(2) === 0) await ask('DELETE', 'waitlist', 'none');
}

async function edit({ roll, write }: Turn, activity: Upcoming) {
  const next = { number: activity.edit.number + 1, spots: 4 + roll(5) };
  activity.perhaps = next;
  const changes = { description: descriptionOf(next), spots: next.spots };
  if (await write('PATCH', `/activities/${activity.id}`, changes)) activity.edit = next;
  activity.perhaps = undefined;
}

async function say({ write }: Turn, { id, messages }: Upcoming) {
  const text = randomUUID();
  messages.set(text, false);
  if (await write('POST', `/activities/${id}/messages`, { text })) messages.set(text, true);
  else messages.delete(text);
}

async function startSeries({ write }: Turn, organiser: Organiser) {
  organiser.perhaps = organiser.series + 1;
  const body = activityBodyAt(new Date(), { repeat: 'weekly' });
  if (await write('POST', '/activities', body)) organiser.series++;
  organiser.perhaps = undefined;
}

async function review({ roll, write }: Turn, sheet: Sheet) {
  const verdicts = sheet.others
    .slice(sheet.written.length)
    .slice(0, 1 + roll(2))
    .map((revieweeId) => ({
      revieweeId,
      stars: 1 + roll(5),
      tags: [REVIEW_TAGS[roll(6)]!],
      isAbsent: roll(4) === 0,
    }));
  sheet.perhaps = verdicts;
  const saved = await write('POST', `/activities/${sheet.activityId}/reviews`, {
    reviews: verdicts.flatMap(({ isAbsent, ...given }) => (isAbsent ? [] : [given])),
    absent: verdicts.flatMap(({ isAbsent, revieweeId }) => (isAbsent ? [revieweeId] : [])),
  });
  if (saved) sheet.written.push(...verdicts);
  sheet.perhaps = undefined;
}

function takeTurn(turn: Turn, person: Member, { upcoming, sheets, organisers }: Ledger) {
  const sheet = sheets.find((s) => s.reviewer === person && s.written.length < s.others.length);
  if (sheet && turn.roll(5) === 0) return review(turn, sheet);
  const organiser = organisers.find(
    ({ host, series }) => host === person && series < LIMITS.alerts.matchesPerDay,
  );
  if (organiser && turn.roll(25) === 0) return startSeries(turn, organiser);
  const wantsToWrite = turn.roll(4) === 0;
  const hosted = upcoming.find(({ host }) => host === person);
  if (hosted) return (wantsToWrite ? say : edit)(turn, hosted);
  const activity = upcoming[turn.roll(upcoming.length)]!;
  const seat = activity.seats.find(({ guest }) => guest === person)!;
  if (wantsToWrite && seat.state === 'joined') return say(turn, activity);
  return changeSeat(turn, activity, seat);
}

interface Round {
  urls: string[];
  seed: number;
  /** Strikes once this many writes are acknowledged, while the others are on their way. */
  faultAfter: number;
  fault(): Promise<unknown>;
}

/** Each person goes on until a request of theirs is left unanswered. Resolves to the writes saved. */
export async function crowdUntilFault(ledger: Ledger, { urls, seed, faultAfter, fault }: Round) {
  let acknowledged = 0;
  let striking: Promise<unknown> | undefined;

  async function keepBusy(person: Member, index: number) {
    const roll = dice(seed * 100 + index);
    const write: Turn['write'] = async (method, path, body) => {
      const client = httpClient(urls[roll(urls.length)]!, person.token);
      const answer = await client.request(method, path, body).catch(() => undefined);
      if (striking && (!answer || answer.status === 503)) throw new Unanswered();
      if (answer?.body.error?.code === 'too_many_messages') return undefined;
      // 400 is an edit that asks for fewer spots than are taken.
      expect(answer, `${method} ${path}`).toMatchObject({
        status: expect.toBeOneOf([200, 201, 400, 409]),
      });
      if (answer!.status >= 400) return undefined;
      if (++acknowledged === faultAfter) striking = fault();
      return answer!.body;
    };
    try {
      for (;;) await takeTurn({ roll, write }, person, ledger);
    } catch (error) {
      if (!(error instanceof Unanswered)) throw error;
    }
  }

  await Promise.all(ledger.people.map(keepBusy));
  await striking;
  return acknowledged;
}
