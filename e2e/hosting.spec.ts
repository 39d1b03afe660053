// Creating and managing an activity, in a browser.
import {
  addDays,
  dateIn,
  haversineKm,
  toWallTime,
  type Activity,
  type Page as Listed,
} from '@nearby/core';
import sharp from 'sharp';
import {
  choosePhoto,
  field,
  pasteCoordinates,
  press,
  pressPublish,
  publishThroughScreens,
  reachPlaceStep,
  reachPreview,
} from './steps/hosting';
import { join, publish, publishEnded, signUp, type Person } from './support/api';
import { expect, test } from './support/fixtures';
import { shown } from './steps/shown';

const DUBLIN = { lat: 53.3438, lon: -6.2546 };
const NEW_YORK = { lat: 40.7128, lon: -74.006 };

const tomorrow = () => addDays(dateIn(Date.now(), 'Europe/Lisbon'), 1);
const hostedBy = async (host: Person) =>
  (await host.call<Listed<Activity>>('GET', '/me/activities?hosting=true')).items;

test('Acceptance check 4: a new activity appears under Hosting with one person joined', async ({
  server,
  openApp,
}) => {
  const host = await signUp(server);
  const page = await openApp({ as: host });
  const id = await publishThroughScreens(page, { at: DUBLIN, spots: 4, photo: true });

  await press(page, 'Back');
  await press(page, 'My activities', 'tab');
  await press(page, 'Hosting', 'checkbox');
  await expect(
    page.getByRole('link', { name: /09:30.*Sunrise hike.*1 of 4 spots taken/ }),
  ).toBeVisible();

  const [activity, ...others] = await hostedBy(host);
  expect(others).toEqual([]);
  expect(activity).toMatchObject({ id, category: 'outdoors', spots: 4, joinedCount: 1, ...DUBLIN });
  expect(toWallTime(activity!.startAt, 'Europe/Dublin')).toMatch(/T09:30$/);
  const photo = await page.request.get(activity!.photoUrl!);
  expect(await sharp(await photo.body()).metadata()).toMatchObject({ format: 'jpeg', width: 1600 });
});

test('Acceptance check 9: a cancelled activity shows as cancelled, and Join is hidden', async ({
  server,
  openApp,
}) => {
  const [host, visitor] = [await signUp(server), await signUp(server)];
  const path = `/activity/${(await publish(host, DUBLIN)).id}`;
  const [hostPage, visitorPage] = [
    await openApp({ as: host, path }),
    await openApp({ as: visitor, path }),
  ];
  await expect(visitorPage.getByRole('button', { name: /^Join/ })).toBeVisible();

  await press(hostPage, 'Cancel activity');
  await press(hostPage, 'Yes, cancel it');

  for (const page of [hostPage, visitorPage]) {
    await expect(page.getByRole('heading', { name: /Sunrise hike/ })).toHaveCSS(
      'text-decoration-line',
      'line-through',
    );
    await expect(shown(page, /cancelled/i).first()).toBeVisible();
    await expect(page.getByRole('button', { name: /^(Join|Edit|Cancel activity)/ })).toHaveCount(0);
  }
});

test('a town found by search asks for the pin, which a tap on the map sets', async ({
  server,
  openApp,
}) => {
  const host = await signUp(server);
  const page = await openApp({ as: host });
  await reachPlaceStep(page, { date: addDays(tomorrow(), 1) });
  await field(page, 'Search for a place').fill('munchen');
  await page
    .getByRole('button', { name: /^Munich, .*Germany/ })
    .first()
    .click();
  await press(page, 'Next');
  await expect(page.getByRole('alert')).toContainText('Where exactly in Munich?');

  await expect(async () => {
    await page.locator('canvas').click({ position: { x: 140, y: 90 } });
    await expect(field(page, 'Address')).toHaveValue(/Germany/, { timeout: 2000 });
  }).toPass();
  await field(page, 'Name of the meeting point').fill('By the fountain');
  await reachPreview(page, { restrictions: ['Spanish'] });
  await expect(shown(page, 'You are outside your own limits')).toBeVisible();
  await pressPublish(page);

  const [activity] = await hostedBy(host);
  expect(activity).toMatchObject({
    placeName: 'By the fountain',
    timezone: 'Europe/Berlin',
    languages: ['es'],
  });
  expect(haversineKm(activity!, { lat: 48.137, lon: 11.575 })).toBeLessThan(5);
});

test('19:00 picked in Chicago for New York stays 19:00 there, also after an edit from Berlin', async ({
  server,
  openApp,
}) => {
  const [host, guest] = [await signUp(server), await signUp(server, { displayName: 'Tom' })];
  const date = `${new Date().getUTCFullYear() + 1}-06-12`;
  const page = await openApp({ as: host, timezoneId: 'America/Chicago' });
  await reachPlaceStep(page, { date, time: '19:00' });
  await pasteCoordinates(page, NEW_YORK);
  await reachPreview(page);
  await expect(page.getByRole('button', { name: /^Time: .*19:00 New York time/ })).toBeVisible();
  const id = await pressPublish(page);
  await join(guest, { id });

  const inBerlin = await openApp({
    as: host,
    timezoneId: 'Europe/Berlin',
    path: `/activity/${id}`,
  });
  await press(inBerlin, 'Edit');
  await press(inBerlin, /^Title and description/);
  await field(inBerlin, 'Title').fill('Sunset hike');
  await press(inBerlin, 'Preview');
  await expect(inBerlin.getByText('Was: Sunrise hike')).toBeVisible();
  const sent = inBerlin.waitForRequest((request) => request.method() === 'PATCH');
  await press(inBerlin, 'Save changes');
  expect((await sent).postDataJSON()).toEqual({ title: 'Sunset hike' });
  await expect(inBerlin).toHaveURL(/\/activity\//);
  await expect(inBerlin.getByRole('heading', { name: 'Sunset hike' })).toBeVisible();

  expect(await hostedBy(host)).toMatchObject([
    { startAt: `${date}T23:00:00.000Z`, timezone: 'America/New_York' },
  ]);
  expect(await guest.call('GET', '/notifications')).toMatchObject({ items: [] });
});

test('the draft survives a bad photo, a closed app and a Publish whose answer is lost', async ({
  server,
  openApp,
}) => {
  const host = await signUp(server);
  const page = await openApp({ as: host, at: DUBLIN });
  await reachPlaceStep(page);
  await press(page, 'I am there now');
  await expect(field(page, 'Address')).toHaveValue(/Ireland/);
  await reachPreview(page);
  await press(page, /^Photo:/);
  await choosePhoto(page, Buffer.from('Not a picture'));
  await expect(page.getByRole('alert')).toContainText('cannot be read as a photo');
  await press(page, 'Preview');

  await page.reload();
  await expect(shown(page, 'Draft: Sunrise hike')).toBeVisible();
  await page.route(
    '**/activities',
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 504 });
    },
    { times: 1 },
  );
  const id = await pressPublish(page);
  expect(await hostedBy(host)).toMatchObject([{ id, ...DUBLIN }]);
});

test('a host removes a participant', async ({ server, openApp }) => {
  const [host, guest] = [await signUp(server), await signUp(server, { displayName: 'Tom' })];
  const { id } = await join(guest, await publish(host, DUBLIN));
  const page = await openApp({ as: host, path: `/activity/${id}` });
  await press(page, 'People, 1 guest');
  await press(page, 'More for Tom');
  await press(page, 'Remove');
  await press(page, 'Yes, remove');
  await expect(shown(page, 'Nobody yet')).toBeVisible();
  await press(page, 'Back');

  await expect(shown(page, '3 of 4 spots left')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await guest.call('GET', `/activities/${id}`)).viewer.state).toBe('removed');
});

test('Host again copies an ended activity to a new date', async ({ server, openApp }) => {
  const host = await signUp(server);
  const copied = {
    ...DUBLIN,
    title: 'Canal walk',
    description: 'Bring boots.',
    spots: 7,
    languages: ['en'],
  };
  const ended = await publishEnded(host, [], copied);
  const date = addDays(tomorrow(), 6);
  const page = await openApp({ as: host, path: `/activity/${ended.id}` });
  await press(page, 'Host again');
  await field(page, 'Date').fill(date);
  await field(page, 'Starts').fill('10:00');
  await press(page, 'Preview');
  await pressPublish(page);

  const [copy] = await hostedBy(host);
  expect(copy).toMatchObject({ ...copied, placeName: ended.placeName, joinedCount: 1 });
  expect(toWallTime(copy!.startAt, 'Europe/Dublin')).toBe(`${date}T10:00`);
});

test('a weekly activity at a recent place takes at most 12 taps and a title', async ({
  server,
  openApp,
}) => {
  const host = await signUp(server);
  await publishEnded(host, [], { ...DUBLIN, placeName: 'College pitch' });
  const page = await openApp({ as: host });
  let taps = 0;
  await page.exposeFunction('countTap', () => (taps += 1));
  await page.evaluate(`addEventListener('pointerdown', () => countTap(), true)`);

  await press(page, 'Create', 'tab');
  await press(page, 'Sports', 'radio');
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Five-a-side');
  await press(page, 'Next');
  for (const chip of ['Tomorrow', '19:00', 'Weekly']) await press(page, chip, 'radio');
  for (const button of ['Next', /^College pitch/, 'Next', 'Preview']) await press(page, button);
  await pressPublish(page);
  await expect(page.getByRole('button', { name: 'Share the link' })).toBeInViewport();

  expect(taps).toBe(11);
  const dates = (await hostedBy(host)).map(
    ({ title, placeName, startAt, timezone }) =>
      `${title}, ${placeName}, ${toWallTime(startAt, timezone)}`,
  );
  expect(dates).toEqual(
    [0, 7].map((days) => `Five-a-side, College pitch, ${addDays(tomorrow(), days)}T19:00`),
  );
});
