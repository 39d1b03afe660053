// The page behind a shared link.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { succeeded, testServer } from '../support';
import { inboxOf, scene } from '../support/scene';

const server = await testServer({ env: { PUBLIC_URL: 'https://nearby.example' } });
const pageOf = ({ id }: { id: string }) => server.nobody.get(`/a/${id}`);

test('shows title, category, photo, time and town, but no place and no people', async () => {
  const fields = { startAt: '2027-06-12T17:00:00Z', description: 'Ring flat 4' };
  const { path, host, activity } = await scene(server, { guests: 1, ...fields });
  const create = { width: 8, height: 8, channels: 3, background: 'red' } as const;
  const photo = await succeeded(host.upload(await sharp({ create }).jpeg().toBuffer()));
  await host.patch(path, { photoUrl: photo.url });

  const { status, headers, body } = await pageOf(activity);
  expect([status, headers.get('content-type')]).toEqual([200, 'text/html; charset=utf-8']);
  for (const part of [
    'property="og:title" content="Morning hike"',
    'content="Outdoors &amp; hiking · Sat 12 Jun 2027, 19:00 Berlin time · Berlin"',
    `property="og:image" content="https://nearby.example${photo.url}"`,
    `href="nearby://activity/${activity.id}"`,
    `href="/app/activity/${activity.id}"`,
  ]) {
    expect(body).toContain(part);
  }
  expect(body).not.toMatch(/Neptune|Rathaus|52\.52|13\.405|flat 4|Hana|Alex|<script/);
  expect(body).not.toContain(host.id);
});

test.each([
  ['Sat 4 Dec 2027, 19:00 Vancouver time', '2027-12-05T02:00:00Z', 49.28, -123.12],
  ['Sat 12 Jun 2027, 19:00 Casablanca time', '2027-06-12T19:00:00Z', 33.57, -7.59],
])('says %s, as does a notice, whatever rules Node has', async (words, startAt, lat, lon) => {
  const { path, host, guests, activity } = await scene(server, { guests: 1, lat, lon });
  await succeeded(host.patch(path, { startAt }));
  expect((await pageOf(activity)).body).toContain(words);
  expect(JSON.stringify(await inboxOf(guests[0]!))).toContain(words);
});

test('a title stays text', async () => {
  const { activity } = await scene(server, { title: `"Tea" <b>& 'cake'</b> {{id}}` });
  const { body } = await pageOf(activity);
  const escaped = '&quot;Tea&quot; &lt;b&gt;&amp; &#39;cake&#39;&lt;/b&gt; {{id}}';
  expect(body).toContain(`content="${escaped}"`);
  expect(body).toContain(`>${escaped}</h1>`);
  expect(body).not.toContain('<b>');
});

test('a cancelled activity says so, in the preview too', async () => {
  const { path, host, activity } = await scene(server);
  await host.post(`${path}/cancel`);
  const { body } = await pageOf(activity);
  expect(body).toContain('>Cancelled<');
  expect(body).toContain('property="og:description" content="Cancelled · ');
});

test('hidden, unknown and a suspended host’s activities get the same 404 page', async () => {
  const [hidden, ofSuspended] = [await scene(server), await scene(server)];
  const { db } = server;
  await db
    .updateTable('activities')
    .set({ status: 'hidden' })
    .where('id', '=', hidden.activity.id)
    .execute();
  await db
    .updateTable('users')
    .set({ status: 'suspended' })
    .where('id', '=', ofSuspended.host.id)
    .execute();

  const unknown = await pageOf({ id: randomUUID() });
  expect(unknown.body).toContain('<h1>This activity is not available</h1>');
  for (const activity of [hidden.activity, ofSuspended.activity, { id: 'cut-off' }]) {
    expect(await pageOf(activity)).toMatchObject({ status: 404, body: unknown.body });
  }
});
