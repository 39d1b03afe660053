import { signInThroughScreens } from './steps/accounts';
import { press } from './steps/hosting';
import { shown } from './steps/shown';
import { join, publish, signUp } from './support/api';
import { expect, test } from './support/fixtures';

const area = (lon) => ({ lat: -27, lon });

const card = (page, title) => page.getByRole('article').filter({ hasText: title });

const answer = (page, question, name) =>
  page.getByRole('dialog', { name: question }).getByRole('button', { name, exact: true }).click();

test("Acceptance check 11: after A blocks B, B's activities and profile disappear, and A's for B", async ({
  server,
  openApp,
}) => {
  const at = area(120);
  const [ana, ben, cy] = await Promise.all(
    ['Ana', 'Ben', 'Cy'].map((displayName) => signUp(server, { displayName })),
  );
  const hers = await publish(ana, { ...at, title: 'Pottery evening' });
  await publish(ben, { ...at, title: 'Quarry swim' });
  await publish(cy, { ...at, title: 'Chess outdoors' });
  const [a, b] = await Promise.all([openApp({ as: ana, at }), openApp({ as: ben, at })]);
  await expect(card(b, 'Pottery evening')).toBeVisible();

  await card(a, 'Quarry swim').getByRole('link').first().click();
  await a.getByRole('link', { name: /Hosted by Ben/ }).click();
  await press(a, 'Block or report');
  await press(a, /^Block Ben/);
  await answer(a, 'Block Ben?', 'Block');
  await expect(shown(a, 'You blocked Ben')).toBeVisible();
  await press(a, 'Go back');
  await expect(shown(a, 'This activity is not available')).toBeVisible();
  await press(a, 'Find something else');
  await expect(card(a, 'Chess outdoors')).toBeVisible();
  await expect(card(a, 'Quarry swim')).toHaveCount(0);

  await b.reload();
  await expect(card(b, 'Chess outdoors')).toBeVisible();
  await expect(card(b, 'Pottery evening')).toHaveCount(0);
  await b.goto(`/app/activity/${hers.id}`);
  await expect(shown(b, 'This activity is not available')).toBeVisible();
  await b.goto(`/app/user/${ana.id}`);
  await expect(shown(b, 'Profile not available')).toBeVisible();

  await press(a, /Profile/, 'tab');
  await press(a, 'Settings');
  await press(a, 'Blocked people');
  await press(a, 'Unblock Ben');
  await answer(a, 'Unblock Ben?', 'Unblock');
  await expect(shown(a, 'Nobody is blocked')).toBeVisible();
  await press(a, 'Back');
  await press(a, 'Back');
  await press(a, /Discover/, 'tab');
  await expect(card(a, 'Quarry swim')).toBeVisible();
});

test('a person is reported and then blocked from the same sheet, which closes', async ({
  server,
  openApp,
}) => {
  const [ana, ben] = await Promise.all([signUp(server), signUp(server, { displayName: 'Ben' })]);
  const page = await openApp({ as: ana, path: `/user/${ben.id}` });
  await press(page, 'Block or report');
  await press(page, /^Report Ben/);
  await press(page, 'Harassment', 'radio');
  const note = page.getByLabel('Note (optional)');
  await note.pressSequentially('followed me');
  await note.press('Home');
  await note.pressSequentially('He ');
  await expect(note).toHaveValue('He followed me');
  await press(page, 'Submit');
  await page.getByRole('dialog', { name: 'Report sent' }).getByLabel('Block Ben').click();
  await answer(page, 'Block Ben?', 'Block');

  await expect(shown(page, 'You blocked Ben')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press(page, 'Go back');
  await expect(page.getByRole('tab', { name: /Discover/ })).toBeVisible();
});

test('deleting an account cancels its activity, and its number starts afresh', async ({
  server,
  openApp,
}) => {
  const [host, guest] = await Promise.all([signUp(server), signUp(server)]);
  const activity = await join(guest, await publish(host, area(124)));
  const page = await openApp({ as: host, path: '/settings' });
  await press(page, 'Delete account');
  await press(page, 'Delete for good');

  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  expect(await guest.call('GET', `/activities/${activity.id}`)).toMatchObject({
    status: 'cancelled',
  });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(host.id);
  await signInThroughScreens(page, host.phone);
  await expect(page.getByLabel('Display name')).toHaveValue('');
});
