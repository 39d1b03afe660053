// Moderators, reports and decisions for tests.
import type { Decision, ModerationAction, NewReport, QueuedReport } from '@nearby/core';
import sharp from 'sharp';
import { setModerator } from '../../src/features/people/moderatorRole';
import { succeeded, type Client, type Person, type TestServer } from '../support';
import { allPages } from '../support/scene';

/** A person or an activity. */
type Target = { id: string; hostId?: string };

export const TINY_JPEG = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'blue' },
})
  .jpeg()
  .toBuffer();

export const uploadPhoto = async (person: Client): Promise<string> =>
  (await succeeded(person.upload(TINY_JPEG))).url;

export const report = (reporter: Client, target: Target, fields?: Partial<NewReport>) =>
  reporter.post('/reports', {
    targetType: target.hostId ? 'activity' : 'user',
    targetId: target.id,
    reason: 'unsafe',
    ...fields,
  });

export async function appoint(server: TestServer, person: Person) {
  await setModerator(server.context, { phone: person.phone, isModerator: true });

  const reportsOn = async ({ id }: Target): Promise<QueuedReport[]> =>
    (await allPages(person, '/moderation/reports')).filter((open) => open.targetId === id);
  const decide = ({ id }: { id: string }, action: Decision) =>
    person.post(`/moderation/reports/${id}`, { action });

  /** A report of their own, to decide on. */
  async function openCase(target: Target) {
    await succeeded(report(person, target));
    return server.db
      .selectFrom('reports')
      .select('id')
      .where('targetId', '=', target.id)
      .where('state', '=', 'open')
      .executeTakeFirstOrThrow();
  }

  const act = async (target: Target, action: Decision): Promise<ModerationAction> =>
    succeeded(decide(await openCase(target), action));

  return {
    ...person,
    reportsOn,
    decide,
    openCase,
    hide: (activity: Target) => act(activity, 'hide'),
    suspend: (target: Target) => act(target, 'suspend'),
    undo: ({ id }: { id: string }) => person.post(`/moderation/actions/${id}/undo`),
  };
}

export const newModerator = async (server: TestServer) =>
  appoint(server, await server.signUp({ displayName: 'Robin' }));

/** The answer to the right code, for a number that may be barred. */
export async function trySignIn({ nobody, clock }: TestServer, phone: string) {
  clock.advance(60_000);
  await succeeded(nobody.post('/auth/phone', { phone }));
  return nobody.post('/auth/verify', { phone, code: '123456' });
}
