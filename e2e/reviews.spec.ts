// Reviewing after an activity, and what it does to a profile.
import type { ReviewSheet } from '@nearby/core';
import type { Page } from '@playwright/test';
import { publishEnded, signUp } from './support/api';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './steps/accessible';
import { shown } from './steps/shown';

const cardOf = (page: Page, name: string) => page.getByRole('group', { name: `Review of ${name}` });

test('Acceptance check 10: five stars with Punctual take a trust score from 50 to 53', async ({
  server,
  openApp,
}) => {
  const [ana, tom] = [await signUp(server), await signUp(server, { displayName: 'Tom' })];
  await publishEnded(tom, [ana]);
  const tomsPhone = await openApp({ as: tom, path: '/profile' });
  await expect(tomsPhone.getByRole('img', { name: 'Trust score 50 of 100' })).toBeVisible();
  await expect(tomsPhone.getByText('No tags yet')).toBeVisible();

  const page = await openApp({ as: ana, path: '/mine' });
  await page.getByRole('tab', { name: 'Past' }).click();
  const badge = page.getByRole('button', { name: /^Review participants.*6 days left/ });
  await expect(badge).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await badge.click();
  await cardOf(page, 'Tom').getByRole('radio', { name: '5 stars, Great' }).click();
  await cardOf(page, 'Tom').getByRole('checkbox', { name: 'Punctual' }).click();
  await page.getByRole('button', { name: 'Submit and finish' }).click();
  await page.getByRole('link', { name: /Tom.*Reviewed/ }).click();

  await expect(page.getByRole('img', { name: 'Trust score 53 of 100' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Punctual: 1' })).toBeVisible();
  await expect(shown(page, '5.0 stars from 1 person at 1 activity')).toBeVisible();

  await page.goBack();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('link', { name: /Sunrise hike/ })).toBeInViewport();
  await expect(badge).toBeHidden();

  await tomsPhone.getByRole('tab', { name: 'My activities' }).click();
  await tomsPhone.getByRole('tab', { name: 'Profile' }).click();
  await expect(tomsPhone.getByRole('img', { name: 'Trust score 53 of 100' })).toBeVisible();
  await expectAccessible(tomsPhone);
  await tomsPhone.getByRole('button', { name: 'How it works' }).click();
  await expect(tomsPhone.getByRole('dialog').getByText('+3')).toBeInViewport();
});

test('unsent choices survive a closed app, and the detail screen shows the new score', async ({
  server,
  openApp,
}) => {
  const [ana, tom] = [await signUp(server), await signUp(server, { displayName: 'Tom' })];
  const { id } = await publishEnded(tom, [ana]);
  const page = await openApp({ as: ana, path: `/activity/${id}/review` });
  await cardOf(page, 'Tom').getByRole('radio', { name: '4 stars, Good' }).click();
  await cardOf(page, 'Tom').getByRole('checkbox', { name: 'Fun' }).click();

  await page.goto(`/app/activity/${id}`);
  await expect(page.getByRole('img', { name: 'Trust score 50, new' }).first()).toBeVisible();
  await page.getByRole('button', { name: /^Review participants/ }).click();
  await expect(cardOf(page, 'Tom').getByRole('radio', { name: '4 stars, Good' })).toBeChecked();
  await expect(cardOf(page, 'Tom').getByRole('checkbox', { name: 'Fun' })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Submit and finish' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('img', { name: 'Trust score 53' }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /^Review participants/ })).toBeHidden();
});

test('from the prompt, reviewing 3 people of 12 and marking 2 absent takes at most 8 taps', async ({
  server,
  openApp,
}) => {
  const names = 'Tom Mei Luis Noor Omar Greta Sam Rui Hugo Inês Nuno Yuki'.split(' ');
  const ana = await signUp(server);
  const guests = await Promise.all(names.map((displayName) => signUp(server, { displayName })));
  const { id } = await publishEnded(ana, guests, { spots: 13 });
  const page = await openApp({ as: ana, path: '/inbox' });
  const taps = await page.evaluateHandle(() => {
    const counted = { count: 0 };
    addEventListener('pointerdown', () => (counted.count += 1), true);
    return counted;
  });

  // The prompt comes with the server's next sweep.
  await page.getByRole('link', { name: /How was it\?.*6 days left/ }).click({ timeout: 20_000 });
  for (const [name, answer] of Object.entries({
    Tom: '5 stars, Great',
    Noor: 'Didn’t come',
    Greta: '4 stars, Good',
    Hugo: 'Didn’t come',
    Yuki: '3 stars, Okay',
  })) {
    await cardOf(page, name).getByRole('radio', { name: answer }).click();
  }
  await page.getByRole('button', { name: 'Submit and finish' }).click();

  await expect(
    shown(page, 'Thank you. You can add the others until reviews close.'),
  ).toBeInViewport();
  expect(await taps.jsonValue()).toEqual({ count: 7 });
  const { items, went, done } = await ana.call<ReviewSheet>('GET', `/activities/${id}/reviews`);
  expect(items.flatMap(({ stars, mark }) => stars ?? mark ?? [])).toEqual([
    5,
    'absent',
    4,
    'absent',
    3,
  ]);
  expect({ went, done }).toEqual({ went: true, done: true });
});
