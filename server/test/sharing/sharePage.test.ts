// What needs no account: the page behind a shared link, the app-link files and the policies.
import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@nearby/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { succeeded, testServer } from '../support';
import { inboxOf, scene } from '../support/scene';

const server = await testServer({
  env: {
    PUBLIC_URL: 'https://nearby.example',
    CONTACT_EMAIL: 'help@nearby.example',
    RULES_URL: 'https://meet.example/règles',
    APP_STORE_URL: 'https://apps.example/id1',
    IOS_APP_ID: 'ABCDE12345.com.example.meet',
    ANDROID_CERT_SHA256: `${'ab'.repeat(32)}, ${'0C:'.repeat(31)}0C`,
  },
});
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

test('a trailing slash gets the same page, and any other ending a page too', async () => {
  const { activity } = await scene(server);
  const { body } = await pageOf(activity);
  for (const ending of ['/', '/?from=chat', '//']) {
    expect(await pageOf({ id: activity.id + ending })).toMatchObject({ status: 200, body });
  }
  for (const id of ['', 'cut/off', 'x'.repeat(200)]) {
    expect((await pageOf({ id })).body, id).toContain('<h1>This activity is not available</h1>');
  }
});

test('the main button needs no app, and only a store that is set is linked', async () => {
  const { activity } = await scene(server);
  const { body } = await pageOf(activity);
  expect(body).toContain(`class="button main" href="/app/activity/${activity.id}"`);
  expect(body).toContain('href="https://apps.example/id1">Get it for iPhone');
  expect(body).not.toContain('for Android');
});

test('says who may come and how many more, then Full, Started and Ended', async () => {
  const fields = { spots: 2, durationMin: 60, languages: ['en'] };
  const { path, activity } = await scene(server, fields);
  const chips = async () => (await pageOf(activity)).body.match(/(?<=class="chip[ a-z]*">)[^<]+/g);
  const saying = (state: string) => ['Outdoors &amp; hiking', state, 'English speakers only'];

  expect(await chips()).toEqual(saying('1 of 2 spots left'));
  await succeeded((await server.signUp()).post(`${path}/join`));
  expect(await chips()).toEqual(saying('Full'));
  server.clock.advance(Date.parse(activity.startAt) - server.clock.now().getTime());
  expect(await chips()).toEqual(saying('Started'));
  server.clock.advance(HOUR_MS);
  expect(await chips()).toEqual(saying('Ended'));
});

test('both systems are told that the app opens shared links', async () => {
  const apple = await server.nobody.get('/.well-known/apple-app-site-association');
  expect(apple.headers.get('content-type')).toMatch(/^application\/json/);
  expect(apple.body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.example.meet'], components: [{ '/': '/a/*' }] },
  ]);
  const printed = (byte: string) => Array(32).fill(byte).join(':');
  expect(await succeeded(server.nobody.get('/.well-known/assetlinks.json'))).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.meet',
        sha256_cert_fingerprints: [printed('AB'), printed('0C')],
      },
    },
  ]);
});

test.each([
  ['/privacy', 'Until 31 days after the activity ends'],
  ['/delete-account/', 'href="/app/settings"'],
])('%s needs no account, and says whom to write to', async (path, words) => {
  const page = await succeeded(server.nobody.get(path));
  expect(page).toContain(words);
  expect(page).toContain('write to <a href="mailto:help@nearby.example">');
  expect(page).not.toMatch(/undefined|NaN|push service/);
});

test('the operator’s own address replaces a page', async () => {
  const { status, headers } = await fetch(`${server.url}/rules`, { redirect: 'manual' });
  expect([status, headers.get('location')]).toEqual([302, 'https://meet.example/r%C3%A8gles']);
});
