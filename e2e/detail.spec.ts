// The detail screen and joining, in a browser against the real server.
import type { Page } from '@playwright/test';
import { signInThroughScreens } from './steps/accounts';
import { join, publish, signUp } from './support/api';
import { expect, test } from './support/fixtures';
import { shown } from './steps/shown';

const HOBART = { lat: -42.88, lon: 147.33 };
const DUNEDIN = { lat: -45.87, lon: 170.5 };

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('the waitlist shows a position, has a way out, and ends in a spot', async ({
  server,
  openApp,
}) => {
  const [host, first, ahead, me] = await Promise.all([
    signUp(server),
    signUp(server),
    signUp(server),
    signUp(server),
  ]);
  const activity = await publish(host, { ...HOBART, spots: 2 });
  const path = `/activity/${activity.id}`;
  await join(first, activity);
  await ahead.call('POST', `/activities/${activity.id}/waitlist`);
  const page = await openApp({ as: me, path });

  await button(page, 'Join waitlist').click();
  await button(page, 'Leave waitlist').click();
  await button(page, 'Give up my place').click();
  await button(page, 'Join waitlist').click();
  await expect(shown(page, 'You are number 2 on the waitlist', { exact: true })).toBeVisible();

  await first.call('POST', `/activities/${activity.id}/leave`);
  await expect(shown(page, 'You are number 1 on the waitlist', { exact: true })).toBeVisible();
  await ahead.call('POST', `/activities/${activity.id}/leave`);
  await expect(shown(page, "You're going")).toBeVisible();

  await test.step('a guest of a full activity leaves, rejoins and is listed once', async () => {
    await button(page, 'Leave').click();
    await button(page, 'Leave activity').click();
    await expect(shown(page, '1 of 2 spots left')).toBeVisible();
    await button(page, 'Join').dblclick();
    await expect(page.getByRole('link', { name: /^You, / })).toHaveCount(1);
  });
});

test('a link survives sign-in, follows a join live, and Back leads to Discover', async ({
  server,
  openApp,
}) => {
  const [host, me] = await Promise.all([signUp(server), signUp(server)]);
  const activity = await publish(host, HOBART);
  const page = await openApp({ path: `/activity/${activity.id}` });
  await signInThroughScreens(page, me.phone);
  await expect(page.getByRole('heading', { name: '1 going' })).toBeVisible();

  await join(await signUp(server, { displayName: 'Tom' }), activity);
  await expect(page.getByRole('link', { name: 'Tom' })).toBeVisible();
  await expect(shown(page, '2 of 4 spots left')).toBeVisible();

  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('dragging upwards from the small map scrolls the page', async ({ server, openApp }) => {
  const host = await signUp(server);
  const { id } = await publish(host, { ...HOBART, description: 'Bring water.\n'.repeat(30) });
  const page = await openApp({ as: host, path: `/activity/${id}` });
  const map = page.getByRole('img', { name: 'Map of The viewpoint' });
  await expect(map).toContainText('GeoNames');
  const { x, y, height } = (await map.boundingBox())!;

  const touch = await page.context().newCDPSession(page);
  const fingerAt = (type: 'touchStart' | 'touchMove', rise: number) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + 60, y: y + height / 2 - rise }],
    });
  await fingerAt('touchStart', 0);
  for (const rise of [40, 80, 120, 160, 200]) await fingerAt('touchMove', rise);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await map.boundingBox())!.y).toBeLessThan(y - 100);
});

test('Join on a stale card of a cancelled activity says cancelled, not full', async ({
  server,
  openApp,
}) => {
  const [host, other, me] = await Promise.all([signUp(server), signUp(server), signUp(server)]);
  const activity = await publish(host, { ...DUNEDIN, title: 'Harbour walk', spots: 2 });
  const page = await openApp({ as: me, at: DUNEDIN });
  const joinButton = button(page, 'Join Harbour walk');
  await expect(joinButton).toBeVisible();
  await page.waitForLoadState('networkidle');

  await join(other, activity);
  await host.call('POST', `/activities/${activity.id}/cancel`);
  await joinButton.click();
  await expect(shown(page, 'This activity was cancelled')).toBeVisible();
  await expect(page.getByRole('article').filter({ hasText: 'Harbour walk' })).toContainText(
    'Cancelled',
  );
  await expect(joinButton).toBeHidden();
});
