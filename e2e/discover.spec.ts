// The acceptance checks of finding and joining.
import { signInThroughScreens, setUpProfileThroughScreens } from './steps/accounts';
import { press, publishThroughScreens } from './steps/hosting';
import { join, kmNorthOf, newPhone, publish, signUp } from './support/api';
import { expect, test } from './support/fixtures';

const area = (lon) => ({ lat: 47, lon });

test('Acceptance check 3: with no activities, Discover offers "Create one"', async ({
  emptyServer: server,
  openApp,
}) => {
  const page = await openApp({ server, as: await signUp(server), at: area(0) });
  await press(page, 'Create one');
  await expect(page).toHaveURL(/host\/new/);
});

test('Acceptance check 5: a person 3 km away sees the distance and joins', async ({
  server,
  openApp,
}) => {
  const host = await openApp();
  await signInThroughScreens(host, newPhone());
  await setUpProfileThroughScreens(host, 'Ana');
  const id = await publishThroughScreens(host, { at: area(2), title: 'Ridge walk' });

  const guest = await signUp(server);
  const page = await openApp({ as: guest, at: kmNorthOf(area(2), 3) });
  const card = page.getByRole('article').filter({ hasText: 'Ridge walk' });
  await expect(card).toContainText('3 km');
  await press(page, 'Join Ridge walk');
  await expect(card).toContainText('2 spots left');
  expect((await guest.call('GET', `/activities/${id}`)).joinedCount).toBe(2);

  await press(host, 'Back');
  await press(host, /Inbox/, 'tab');
  await expect(host.getByRole('link', { name: /Ana joined/ })).toBeVisible();
});

test('Acceptance check 6: Join on a full activity says so and changes nothing', async ({
  server,
  openApp,
}) => {
  const activity = await publish(await signUp(server), { ...area(4), title: 'Tandem', spots: 2 });
  await join(await signUp(server), activity);
  const third = await signUp(server);
  const page = await openApp({ as: third, at: area(4) });
  await press(page, 'Join Tandem');
  await expect(page.getByText('This activity is full')).toBeInViewport();
  expect(await third.call('GET', `/activities/${activity.id}`)).toMatchObject({
    joinedCount: 2,
    viewer: { state: 'none' },
  });
});

test('Acceptance check 7: a restriction disables Join, and the filter hides it', async ({
  server,
  openApp,
}) => {
  await publish(await signUp(server), { ...area(6), title: 'Tertulia', languages: ['es'] });
  const page = await openApp({ as: await signUp(server), at: area(6) });
  const card = page.getByRole('article').filter({ hasText: 'Tertulia' });
  await expect(card.getByRole('button', { name: /Spanish speakers/ })).toBeDisabled();
  await press(page, 'Filters');
  await page.getByRole('switch', { name: 'Only ones I can join' }).click();
  await press(page, 'Apply · 0 matches');
  await expect(page.getByText('Nothing matches')).toBeVisible();
});
