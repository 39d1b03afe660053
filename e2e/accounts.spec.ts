import { addDays, dateIn, type OwnUser } from '@nearby/core';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { fillFirstStep, setUpProfileThroughScreens, signInThroughScreens } from './steps/accounts';
import { call, newPhone, signUp, type ServerUrls } from './support/api';
import { PHONE } from './support/browser';
import { expect, test } from './support/fixtures';

async function storedUser(page: Page, server: ServerUrls) {
  const token = await page.evaluate(() => localStorage.getItem('nearby.token'));
  return call<OwnUser>(`${server.url}/me`, 'GET', undefined, token!);
}

test('Acceptance check 1: a local number and the right code lead to profile setup, and the phone is stored in E.164', async ({
  openApp,
  server,
}) => {
  const phone = newPhone();
  const page = await openApp({ reducedMotion: 'reduce' });
  await page.getByRole('button', { name: 'Country: United Kingdom (+44)' }).click();
  await page.getByLabel('Search countries').fill('germ');
  await page.getByRole('radio', { name: 'Germany' }).click();
  await signInThroughScreens(page, phone.replace('+49', '0'));

  await expect(page.getByRole('heading', { name: 'Who are you?' })).toBeVisible();
  expect((await storedUser(page, server)).phone).toBe(phone);
});

test('Acceptance check 2: a birth date showing age 17 is refused with an age message', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await signInThroughScreens(page, newPhone());
  await fillFirstStep(page, 'Tom', addDays(dateIn(new Date(), PHONE.timezoneId), -6400));

  await expect(page.getByRole('alert')).toHaveText('You must be 18 or over to use Nearby.');
  expect((await storedUser(page, server)).isNew).toBe(true);
});

test('a link survives sign-in and a profile setup with a photo', async ({ openApp, server }) => {
  const create = { width: 3000, height: 2000, channels: 3, background: 'teal' } as const;
  const page = await openApp({ path: '/profile-edit', timezoneId: 'America/Los_Angeles' });
  await signInThroughScreens(page, newPhone());
  await setUpProfileThroughScreens(page, 'Mei', await sharp({ create }).jpeg().toBuffer());

  await expect(page.getByRole('heading', { name: 'Edit profile' })).toBeVisible();
  await expect(page.getByLabel('Birth date')).toHaveValue('1990-05-01');
  const photo = await page.request.get((await storedUser(page, server)).photoUrl!);
  expect(await sharp(await photo.body()).metadata()).toMatchObject({ width: 1600 });
});

test('a failed save offers Retry, and leaving with changes asks first', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ as: await signUp(server), path: '/profile-edit' });
  await page.getByLabel('Display name').fill('Ana Maria');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await page.route('**/me', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Something went wrong on the server.')).toBeVisible();
  await page.unroute('**/me');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  expect((await storedUser(page, server)).displayName).toBe('Ana Maria');
});
