// The address bar and the browser's Back and Forward.
import type { Page } from '@playwright/test';
import { signInThroughScreens } from './steps/accounts';
import { shown } from './steps/shown';
import { signUp } from './support/api';
import { expect, test } from './support/fixtures';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

async function expectScreen(page: Page, path: string, heading: string) {
  await expect(page).toHaveURL(`/app/${path}`);
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
}

async function expectDiscover(page: Page) {
  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
}

test('Back and Forward retrace tabs and screens, and ask before typed text is lost', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ as: await signUp(server), path: '/no/such/page' });
  await expect(shown(page, 'There is nothing here')).toBeVisible();
  await expect(page).toHaveURL('/app/no/such/page');
  await press(page, 'Go to Discover');
  await expectDiscover(page);

  await page.getByRole('tab', { name: 'My activities' }).click();
  await expectScreen(page, 'mine', 'My activities');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, 'Edit profile');
  await page.getByLabel('Display name').fill('Ana Maria');

  await page.goBack();
  await press(page, 'Keep editing');
  await expectScreen(page, 'profile-edit', 'Edit profile');
  await expect(page.getByLabel('Display name')).toHaveValue('Ana Maria');
  await page.goBack();
  await press(page, 'Discard');
  await expectScreen(page, 'profile', 'Profile');

  await page.goBack();
  await expectScreen(page, 'mine', 'My activities');
  await page.goBack();
  await expectDiscover(page);
  await page.goForward();
  await expectScreen(page, 'mine', 'My activities');
});

test('a reload keeps the screen, and the next sign-in starts on Discover', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ path: '/mine/past' });
  await signInThroughScreens(page, (await signUp(server)).phone);
  await expectScreen(page, 'mine/past', 'My activities');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, 'Settings');
  await expectScreen(page, 'settings', 'Settings');

  await page.reload();
  await expectScreen(page, 'settings', 'Settings');
  await page.goBack();
  await expectScreen(page, 'profile', 'Profile');
  await page.goForward();

  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signInThroughScreens(page, (await signUp(server)).phone);
  await expectDiscover(page);
});
