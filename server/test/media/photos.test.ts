import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY_MS, smallPhotoUrl } from '@nearby/core';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { uploadTurns } from '../../src/features/media/uploadTurns';
import { mediaFolder } from '../../src/model/media/mediaStore';
import { erasePhotos } from '../../src/model/media/photos';
import { type Person, PROFILE, succeeded, testServer } from '../support';

const { url, signIn, signUp, publish, nobody, clock, context, runChores } = await testServer();

const plain = (width: number, height: number, background = 'blue') =>
  sharp({ create: { width, height, channels: 4, background } });
const tiny = await plain(8, 8).jpeg().toBuffer();
const upload = async (person: Person, bytes: Buffer = tiny): Promise<string> =>
  (await succeeded(person.upload(bytes))).url;
const served = async (photoUrl: string) => sharp((await nobody.get(photoUrl)).bytes);
const statusesOf = (photoUrl: string) =>
  Promise.all([photoUrl, smallPhotoUrl(photoUrl)].map(async (u) => (await nobody.get(u)).status));

const marked = await plain(2400, 1600)
  .composite([{ input: await plain(600, 400, 'red').png().toBuffer(), gravity: 'northwest' }])
  .jpeg()
  .toBuffer();

// Where the stored top left corner belongs, by the EXIF standard.
test.each([
  [1, [1600, 1067], 'left top'],
  [2, [1600, 1067], 'right top'],
  [5, [1067, 1600], 'left top'],
  [6, [1067, 1600], 'right top'],
  [8, [1067, 1600], 'left bottom'],
])('orientation %d comes out upright at %j', async (orientation, size, corner) => {
  const original = await sharp(marked).withMetadata({ orientation }).toBuffer();
  const photo = await served(await upload(await signIn(), original));
  const { data, info } = await photo.raw().toBuffer({ resolveWithObject: true });
  const x = corner.includes('left') ? 20 : info.width - 20;
  const y = corner.includes('top') ? 20 : info.height - 20;
  expect([info.width, info.height]).toEqual(size);
  expect(data[(y * info.width + x) * 3]).toBeGreaterThan(240);
});

test('both sizes are JPEGs without any of the original’s metadata', async () => {
  const original = await plain(1000, 500)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' } })
    .webp()
    .toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const photoUrl = await upload(await signIn(), original);
  for (const [address, width] of [
    [photoUrl, 1000],
    [smallPhotoUrl(photoUrl), 800],
  ] as const) {
    const metadata = await (await served(address)).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width });
    expect(metadata.exif ?? metadata.xmp ?? metadata.icc).toBeUndefined();
  }
});

test('transparency becomes white', async () => {
  const clear = await plain(8, 8, 'transparent').png().toBuffer();
  const pixels = await (await served(await upload(await signIn(), clear))).raw().toBuffer();
  expect(Math.min(...pixels)).toBe(255);
});

const TEN_MB = 10 * 1024 * 1024;
const paddedTo = (bytes: number) => Buffer.concat([tiny], bytes);

/** Only the header is changed, since the size must be refused before anything is decoded. */
function claimingSize(width: number, height: number) {
  const photo = Buffer.from(tiny);
  const frameHeader = photo.indexOf('ffc0', 0, 'hex');
  photo.writeUInt16BE(height, frameHeader + 5);
  photo.writeUInt16BE(width, frameHeader + 7);
  return photo;
}

test('10 MB and 50 megapixels are accepted', async () => {
  const person = await signIn();
  expect((await person.upload(paddedTo(TEN_MB))).status).toBe(200);
  const create = { width: 10_000, height: 5000, channels: 3, background: 'blue' } as const;
  const largest = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();
  expect((await person.upload(largest)).status).toBe(200);
});

test.each([
  ['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 400, 'HEIC'],
  ['text', () => Buffer.from('Hello'), 400, 'not a photo'],
  ['an empty file', () => Buffer.alloc(0), 400, 'not a photo'],
  ['SVG', () => Buffer.from('<svg width="9" height="9"></svg>'), 400, 'not a photo'],
  ['half a JPEG', () => marked.subarray(0, marked.length / 2), 400, 'damaged'],
  ['a JPEG’s first bytes', () => marked.subarray(0, 20), 400, 'damaged'],
  ['a byte over 10 MB', () => paddedTo(TEN_MB + 1), 413, '10 MB'],
  ['30 MB', () => paddedTo(3 * TEN_MB), 413, '10 MB'],
  ['just over 50 megapixels', () => claimingSize(10_001, 5000), 413, '50 megapixels'],
  ['a strip 16,385 pixels long', () => claimingSize(16_385, 8), 413, '16384 pixels'],
  [
    'a large interlaced 16-bit PNG',
    () =>
      plain(3200, 2000)
        .toColourspace('rgb16')
        .png({ progressive: true, compressionLevel: 1 })
        .toBuffer(),
    413,
    '50 MB once decoded',
  ],
])('%s is refused with the reason', async (_name, make, expectedStatus, reason) => {
  const { status, body } = await (await signIn()).upload(await make());
  expect([status, body.error.message]).toEqual([expectedStatus, expect.stringContaining(reason)]);
});

test('a request that is not one whole photo in "file" is refused', async () => {
  const person = await signIn();
  const cutShort = await fetch(`${url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${person.token}`,
      'content-type': 'multipart/form-data; boundary=x',
    },
    body: '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc',
  });
  const others = [person.upload(tiny, 'photo'), person.post('/media', {}), person.post('/media')];
  for (const { status } of [cutShort, ...(await Promise.all(others))]) expect(status).toBe(400);
  expect((await nobody.upload(tiny)).status).toBe(401);
  expect((await nobody.get('/media/..%2Fdatabase%2Fx.jpg')).status).toBe(404);
});

test('an account uploads 60 a day, also in parallel', async () => {
  const person = await signIn();
  await upload(person);
  const answers = [];
  while (answers.length < 63)
    answers.push(...(await Promise.all([1, 2, 3].map(() => person.upload(tiny)))));
  const refusals = answers.filter(({ status }) => status !== 200).map(({ body }) => body.error);
  expect(refusals).toMatchObject(Array(4).fill({ code: 'too_many_photos', retryAfterSec: 86_400 }));
  clock.advance(DAY_MS);
  expect((await person.upload(tiny)).status).toBe(200);
});

test('a profile takes only its owner’s photo, keeps it when left out, and drops it on null', async () => {
  const [owner, other] = [await signUp(), await signUp()];
  const photoUrl = await upload(owner);
  const save = async (person: Person, photo = {}) =>
    (await person.put('/me', { ...PROFILE, ...photo })).body;
  expect((await save(other, { photoUrl })).error.code).toBe('unknown_photo');
  expect((await save(owner, { photoUrl })).photoUrl).toBe(photoUrl);
  expect((await save(owner)).photoUrl).toBe(photoUrl);
  expect((await save(owner, { photoUrl: null })).photoUrl).toBeNull();
});

test('a removed or replaced photo is no longer served, and its files go within a day', async () => {
  const host = await signUp();
  const [avatar, cover, newCover] = [await upload(host), await upload(host), await upload(host)];
  await succeeded(host.put('/me', { ...PROFILE, photoUrl: avatar }));
  const { id } = await publish(host, { photoUrl: cover });
  await succeeded(host.put('/me', { ...PROFILE, photoUrl: null }));
  await succeeded(host.patch(`/activities/${id}`, { photoUrl: newCover }));
  for (const photo of [avatar, cover]) expect(await statusesOf(photo)).toEqual([404, 404]);

  clock.advance(DAY_MS + 1);
  await runChores();
  const files = (await readdir(mediaFolder(context.settings))).join();
  for (const photo of [avatar, cover]) expect(files).not.toContain(photo.slice(7, -4));
  expect(await statusesOf(newCover)).toEqual([200, 200]);
});

test('unused uploads go after 30 days, and used ones stay until they are erased', async () => {
  const host = await signUp();
  const [avatar, cover, unused] = [await upload(host), await upload(host), await upload(host)];
  await succeeded(host.put('/me', { ...PROFILE, photoUrl: avatar }));
  await publish(host, { photoUrl: cover });

  clock.advance(30 * DAY_MS);
  await runChores();
  expect(await statusesOf(unused)).toEqual([200, 200]);
  clock.advance(1);
  await runChores();
  expect(await statusesOf(unused)).toEqual([404, 404]);
  expect([await statusesOf(avatar), await statusesOf(cover)].flat()).toEqual(Array(4).fill(200));

  await context.database.transact(({ db }) => erasePhotos(db, context.media, host.id));
  const files = (await readdir(mediaFolder(context.settings))).join();
  for (const photo of [avatar, cover]) expect(files).not.toContain(photo.slice(7, -4));
});

test('one clean-up removes every unused photo, however many', async () => {
  const { id } = await signUp();
  const { db } = context.database;
  await sql`insert into media (url, owner_id, created_at)
    select '/media/' || n || '.jpg', ${id}, ${clock.in(-31 * DAY_MS)} from generate_series(1, 1200) n`.execute(
    db,
  );
  await runChores();
  expect(await db.selectFrom('media').select('url').where('ownerId', '=', id).execute()).toEqual(
    [],
  );
});

test('a fourth upload at once is refused unread, and uploads that are dropped free their places', async () => {
  const [person, other] = [await signIn(), await signIn()];
  const headers = {
    authorization: `Bearer ${person.token}`,
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': 5000,
  };
  const beginnings = [
    '',
    '--x\r\nContent-Dis',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
  ];
  const stalled = beginnings.map((beginning) => {
    const sending = request(`${url}/media`, { method: 'POST', headers }).on('error', () => {});
    sending.flushHeaders();
    sending.write(beginning);
    return sending;
  });
  await upload(other);
  await expect
    .poll(async () => (await person.upload(Buffer.alloc(0))).body.error.message)
    .toContain('3 photos at once');

  stalled.forEach((sending) => sending.destroy());
  const threeAtOnce = () =>
    Promise.all([1, 2, 3].map(async () => (await person.upload(marked)).status));
  await expect.poll(threeAtOnce, { interval: 500 }).toEqual([200, 200, 200]);
});

test('accounts take turns at the decoder', async () => {
  const admit = uploadTurns();
  const order: string[] = [];
  const decode = (who: string) => admit(who, (inTurn) => inTurn(() => nextTurn(order.push(who))));
  await Promise.all(['busy', 'busy', 'busy', 'other'].map(decode));
  expect(order).toEqual(['busy', 'other', 'busy', 'busy']);
});
