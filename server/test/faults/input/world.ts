// A server with a little of everything in it, so that generated requests reach the SQL.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@nearby/core';
import sharp from 'sharp';
import { createLog } from '../../../src/platform/log';
import { folderMediaStore } from '../../../src/model/media/mediaStore';
import { BERLIN, newPhone, scratchFolder, succeeded, serverWithOwnStorage } from '../../support';
import type { Person, TestServer } from '../../support';
import { idsOf, signUpMany } from '../../support/scene';
import { snapshot } from './snapshot';
import type { Examples } from './values';

export const PHOTO = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'red' },
})
  .jpeg()
  .toBuffer();

async function webFolder() {
  const folder = await scratchFolder();
  await mkdir(path.join(folder, 'assets'));
  await writeFile(path.join(folder, 'index.html'), '<p>The app</p>');
  return folder;
}

async function addActivities(server: TestServer, people: Person[], photoUrl: string) {
  const [host, guest, waiting] = people as [Person, Person, Person];
  async function withGuest(spots: number, repeat?: 'weekly') {
    const { id } = await server.publish(host, { spots, photoUrl, repeat });
    await succeeded(guest.post(`/activities/${id}/join`));
    return id;
  }
  const ended = await withGuest(4);
  server.clock.advance(2 * DAY_MS);
  await server.runChores();
  const [open, full] = [await withGuest(4, 'weekly'), await withGuest(2)];
  await succeeded(waiting.post(`/activities/${full}/waitlist`));
  await succeeded(host.post('/activities', server.activityBody(), { 'idempotency-key': 'first' }));
  return [ended, open, full];
}

/** Two reports stay open; one person is suspended and one activity hidden, which can be undone. */
async function addReports(server: TestServer, reporter: Person, moderator: Person, open: string[]) {
  await server.db
    .updateTable('users')
    .set({ isModerator: true })
    .where('id', '=', moderator.id)
    .execute();
  const [offender, spammer] = (await signUpMany(server, 2)) as [Person, Person];
  const spam = await server.publish(spammer);
  for (const [index, targetId] of [offender.id, spam.id, ...open].entries()) {
    const targetType = index % 2 === 0 ? 'user' : 'activity';
    await succeeded(reporter.post('/reports', { targetType, targetId, reason: 'spam' }));
    server.clock.advance(1000);
  }
  const reportIds = idsOf((await succeeded(moderator.get('/moderation/reports'))).items);
  const decide = (action: string) =>
    succeeded(moderator.post(`/moderation/reports/${reportIds.shift()}`, { action }));
  const actions = [await decide('suspend'), await decide('hide')];
  return [...reportIds, ...idsOf(actions)];
}

async function populate(server: TestServer): Promise<{ people: Person[]; examples: Examples }> {
  const people = await signUpMany(server, 4);
  const [host, guest, , moderator] = people as [Person, Person, Person, Person];
  const { url: photoUrl } = await succeeded(host.upload(PHOTO));
  const activityIds = await addActivities(server, people, photoUrl);
  for (const { id } of await signUpMany(server, 2)) {
    await succeeded(guest.post('/blocks', { userId: id }));
  }
  const moderationIds = await addReports(server, guest, moderator, [host.id, activityIds[1]!]);
  const message = await succeeded(
    guest.post(`/activities/${activityIds[1]}/messages`, { text: 'Hi' }),
  );
  const phone = newPhone();
  await succeeded(server.nobody.post('/auth/phone', { phone }));

  const examples = {
    id: [...activityIds, ...idsOf(people), ...moderationIds],
    messageId: [message.id],
    phone: [phone, newPhone()],
    region: ['US'],
    code: ['123456'],
    birthDate: ['1990-05-01'],
    languages: [['en']],
    photoUrl: [photoUrl],
    startAt: [server.clock.in(30 * DAY_MS)],
    from: [server.clock.in(0)],
    lat: [BERLIN.lat],
    lon: [BERLIN.lon],
    key: ['first'],
    // One item a page, so that every list hands out a cursor.
    limit: [1],
    cursor: [undefined],
    file: [PHOTO, path.basename(photoUrl)],
  };
  return { people, examples };
}

export async function world() {
  const errors: string[] = [];
  const WEB_DIR = await webFolder();
  const shared = {
    log: createLog('error', { write: (line) => void errors.push(line) }),
    // Restoring the tables would not bring files back.
    media: { ...folderMediaStore(await scratchFolder()), remove: async () => undefined },
    sms: { send: async () => undefined },
  };
  const local = await serverWithOwnStorage({
    ...shared,
    env: {
      WEB_DIR,
      CONSOLE_DIR: WEB_DIR,
      IOS_APP_ID: 'ABCDE12345.com.example.meet',
      ANDROID_CERT_SHA256: 'ab'.repeat(32),
    },
  });
  const behindProxy = await serverWithOwnStorage({
    ...shared,
    local: false,
    env: { ...local.env, TRUSTED_PROXIES: '127.0.0.1' },
    database: local.context.database,
    clock: local.clock,
  });
  const contents = await populate(local);
  return { ...contents, local, behindProxy, errors, reset: await snapshot(local.db) };
}
