// The calendar file, the Share button and the share page, in a browser.
import type { Page } from '@playwright/test';
import ICAL from 'ical.js';
import { readFile } from 'node:fs/promises';
import { expectAccessible } from './steps/accessible';
import { setUpProfileThroughScreens, signInThroughScreens } from './steps/accounts';
import { shown } from './steps/shown';
import { hoursFromNow, newPhone, publish, signUp } from './support/api';
import { expect, test } from './support/fixtures';

const TOKYO = { lat: 35.68, lon: 139.76 };
const TITLE = `"Tea", <b>cake</b>; a\\n & 'more'`;

async function downloadEvent(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Add to calendar' }).click(),
  ]);
  expect(download.suggestedFilename()).toBe('tea-b-cake-b-a-n-more.ics');
  const file = new ICAL.Component(ICAL.parse(await readFile(await download.path(), 'utf8')));
  const events = file.getAllSubcomponents('vevent');
  expect(events).toHaveLength(1);
  return new ICAL.Event(events[0]);
}

test('the downloaded calendar file reads back at the right instant', async ({
  server,
  openApp,
}) => {
  const host = await signUp(server);
  const day = hoursFromNow(72).slice(0, 10);
  const description = 'One, two; three\nEND:VEVENT\nC:\\new';
  const startAt = `${day}T10:00:00.000Z`;
  const { id } = await publish(host, { ...TOKYO, title: TITLE, description, startAt });
  const page = await openApp({ as: host, path: `/activity/${id}`, timezoneId: 'America/Chicago' });
  await expect(shown(page, /19:00|7:00\sPM/i).first()).toBeVisible();

  const event = await downloadEvent(page);
  expect(event.startDate.toString()).toBe(`${day}T10:00:00Z`);
  expect(event.endDate.toString()).toBe(`${day}T12:00:00Z`);
  expect([event.summary, event.location]).toEqual([TITLE, 'The viewpoint, Hill Road']);
  expect(event.description).toBe(
    `${description}\n\nLatest details on Nearby: ${server.url}/a/${id}`,
  );
  expect((await downloadEvent(page)).uid).toBe(event.uid);
});

test('a copied link opens the activity for a newcomer, after sign-in', async ({
  server,
  openApp,
}) => {
  const host = await signUp(server);
  const { id } = await publish(host, { ...TOKYO, title: TITLE });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const sender = await openApp({ as: host, path: `/activity/${id}`, permissions });
  await sender.evaluate(() => Object.assign(navigator, { share: undefined }));
  await sender.getByRole('button', { name: 'Share' }).click();
  await expect(shown(sender, 'Link copied.')).toBeVisible();
  const link = await sender.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${server.url}/a/${id}`);

  const friend = await openApp();
  await friend.goto(link);
  await expect(friend.getByRole('heading')).toHaveText(TITLE);
  await expect(friend.locator('meta[property="og:title"]')).toHaveAttribute('content', TITLE);
  await friend.getByRole('link', { name: 'Continue in the browser' }).click();
  await signInThroughScreens(friend, newPhone());
  await setUpProfileThroughScreens(friend, 'Tom');
  await expect(shown(friend, 'The viewpoint').first()).toBeVisible();
  await expect(friend).toHaveURL(`/app/activity/${id}`);
  await expect(friend.getByRole('button', { name: 'Join', exact: true })).toBeEnabled();
});

test('Share uses the browser’s own sheet where there is one', async ({ server, openApp }) => {
  const host = await signUp(server);
  const { id } = await publish(host, TOKYO);
  const page = await openApp({ as: host, path: `/activity/${id}` });
  const shared: unknown[] = [];
  await page.exposeFunction('record', (data: unknown) => shared.push(data));
  await page.evaluate('void (navigator.share = record)');
  await page.getByRole('button', { name: 'Share' }).click();
  await expect
    .poll(() => shared)
    .toMatchObject([{ title: 'Sunrise hike', url: `${server.url}/a/${id}` }]);
});

test('sign-in leads to the rules, and every page without an account is accessible', async ({
  server,
  openApp,
}) => {
  const app = await openApp();
  const [page] = await Promise.all([
    app.context().waitForEvent('page'),
    app.getByRole('link', { name: 'Community rules' }).click(),
  ]);
  await expect(page.getByRole('heading', { name: 'Child safety' })).toBeVisible();

  const { id } = await publish(await signUp(server), TOKYO);
  for (const path of ['/rules', '/privacy', '/delete-account', `/a/${id}`]) {
    await page.goto(server.url + path);
    await expectAccessible(page, path);
  }
});
