// Discover's list: filters, places, paging, and what it does without a network.
import { addDays, dateIn, instantsAt } from '@nearby/core';
import type { Page } from '@playwright/test';
import { card, expectListed, publishAll } from './steps/discover';
import { field, press } from './steps/hosting';
import { shown } from './steps/shown';
import { hoursFromNow, kmNorthOf, signUp } from './support/api';
import { PHONE } from './support/browser';
import { expect, test } from './support/fixtures';

const area = (lon: number) => ({ lat: 57, lon });
const isList = (url: URL) => url.pathname === '/activities';

function noonIn(days: number) {
  const date = addDays(dateIn(Date.now(), PHONE.timezoneId), days);
  return instantsAt(`${date}T12:00`, PHONE.timezoneId)[0]!.toISOString();
}

async function applyFilters(page: Page, choose: () => Promise<unknown>) {
  await press(page, /^Filters/);
  await choose();
  await press(page, /^Apply/);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('each filter changes the list, is counted, and is remembered', async ({ server, openApp }) => {
  const at = area(40);
  await publishAll(server, [
    { ...kmNorthOf(at, 9), title: 'Hike', startAt: noonIn(1) },
    { ...kmNorthOf(at, 2), title: 'Espresso', startAt: noonIn(10), category: 'coffee' },
    { ...kmNorthOf(at, 5), title: 'Chess', startAt: noonIn(11), category: 'gaming' },
    { ...kmNorthOf(at, 28), title: 'Brunch', startAt: noonIn(12), category: 'coffee' },
  ]);
  const page = await openApp({ as: await signUp(server), at, reducedMotion: 'reduce' });
  await expectListed(page, 'Hike', 'Espresso', 'Chess');

  await applyFilters(page, () =>
    page.getByRole('dialog').getByRole('radio', { name: 'Tomorrow' }).click(),
  );
  await expectListed(page, 'Hike');
  await press(page, 'Any day', 'radio');
  await applyFilters(page, () => press(page, 'Nearest first', 'radio'));
  await expectListed(page, 'Espresso', 'Chess', 'Hike');
  await press(page, 'Coffee', 'checkbox');
  await press(page, 'Gaming', 'checkbox');
  await expectListed(page, 'Espresso', 'Chess');
  await applyFilters(page, () => press(page, 'Larger radius'));
  await expectListed(page, 'Espresso', 'Chess', 'Brunch');

  await page.reload();
  await expect(page.getByRole('button', { name: 'Filters, 3 on' })).toContainText('3');
  await expect(page.getByRole('checkbox', { name: 'Gaming' })).toBeInViewport();
  await expectListed(page, 'Espresso', 'Chess', 'Brunch');
});

test('denied location gives Global with a banner, and a town gives Nearby', async ({
  server,
  openApp,
}) => {
  await publishAll(server, [{ lat: 58.38, lon: 26.73, title: 'Sauna' }]);
  const page = await openApp({ as: await signUp(server), permissions: [] });
  await expect(shown(page, 'Nearby is not allowed to use your location.')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Global', selected: true })).toBeVisible();
  await expect(page.getByRole('article').first()).toBeVisible();

  await press(page, 'Choose a town');
  await field(page, 'Town').fill(' TARTU ');
  await page
    .getByRole('button', { name: /^Tartu, .*Estonia/ })
    .first()
    .click();
  await expectListed(page, 'Sauna');
  await page.reload();
  await expect(shown(page, 'Within 25 km of Tartu')).toBeVisible();
  await expectListed(page, 'Sauna');
});

test('an empty area says how far the nearest is, and leads there', async ({ server, openApp }) => {
  await publishAll(server, [{ ...kmNorthOf(area(50), 42), title: 'Canoe' }]);
  const page = await openApp({ as: await signUp(server), at: area(50) });
  await expect(shown(page, 'The nearest activity is 42 km away.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create one' })).toBeEnabled();
  await press(page, 'See Global');
  await expect(page.getByRole('article').first()).toBeVisible();
  await press(page, 'Nearby', 'tab');
  await press(page, 'Search within 45 km');
  await expectListed(page, 'Canoe');
});

test('the list pages to its end, past a page that failed', async ({ server, openApp }) => {
  const walks = Array.from({ length: 45 }, (_, n) => ({
    ...area(60),
    title: `Walk ${n + 1}`,
    startAt: hoursFromNow(500 + n),
  }));
  await publishAll(server, walks);
  const page = await openApp({ as: await signUp(server), at: area(60) });
  await card(page, 'Walk 1').hover();
  const scrollTo = (words: string) =>
    expect(async () => {
      await page.mouse.wheel(0, 4000);
      await expect(shown(page, words)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });

  await page.route(
    (url) => isList(url) && url.searchParams.has('cursor'),
    (route) => route.fulfill({ status: 429, json: { error: { code: 'busy', message: 'Wait.' } } }),
  );
  await scrollTo('The next ones did not load.');
  await page.unrouteAll();
  await press(page, 'Try again');
  await scrollTo('That is all within 25 km.');
  await expect(card(page, 'Walk 45')).toBeInViewport();
});

test('offline the list stays and recovers, and a cold start paints it before any reply', async ({
  server,
  openApp,
}) => {
  const at = { lat: 57.123456, lon: 70.654321 };
  await publishAll(server, [{ ...kmNorthOf(area(70.65), 10), title: 'Skate' }]);
  const page = await openApp({ as: await signUp(server), at });
  const join = page.getByRole('button', { name: 'Join Skate' });
  await expect(join).toBeEnabled();

  await page.context().setOffline(true);
  await expect(shown(page, 'Offline', { exact: true })).toBeVisible();
  await expect(join).toBeDisabled();
  await publishAll(server, [{ ...area(70.65), title: 'Ski', startAt: hoursFromNow(48) }]);
  await page.context().setOffline(false);
  await expectListed(page, 'Skate', 'Ski');
  await expect(join).toBeEnabled();

  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Ski');
  expect(await stored()).not.toMatch(new RegExp(`${at.lat}|distanceKm`));
  // Nothing but the app's own files is ever answered.
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    () => undefined,
  );
  await page.reload();
  await expectListed(page, 'Skate', 'Ski');
  await expect(card(page, 'Ski')).toHaveAccessibleName(/, 14 km,/);
});
