// Discover among 400 activities in one city.
import { addDays, CATEGORIES, dateIn, instantAt, weekdayOf } from '@nearby/core';
import type { Page } from '@playwright/test';
import { expectListed, publishAll } from './steps/discover';
import { press } from './steps/hosting';
import { shown } from './steps/shown';
import { kmNorthOf, signUp } from './support/api';
import { PHONE } from './support/browser';
import { expect, test } from './support/fixtures';

test.describe.configure({ mode: 'default' });

const DUBLIN = { lat: 53.35, lon: -6.26 };
const today = dateIn(Date.now(), PHONE.timezoneId);
const WEEK = Array.from({ length: 7 }, (_, days) => addDays(today, days + 1));
const tuesday = WEEK.find((date) => weekdayOf(date) === 2)!;
const on = (date: string, time: string) =>
  instantAt(`${date}T${time}`, 'Europe/Dublin').toISOString();

test.beforeAll(async ({ server }) => {
  test.slow();
  const padel = (title: string, startAt: string) => ({
    ...DUBLIN,
    category: 'sports',
    title,
    startAt,
  });
  await publishAll(server, [
    ...WEEK.map((date) => padel('Padel at nine', on(date, '09:00'))),
    ...[1, 7].map((days) => padel('Padel, later', on(addDays(tuesday, days), '19:00'))),
    padel('Pádel doubles', on(tuesday, '19:00')),
    ...Array.from({ length: 390 }, (_, n) => ({
      ...kmNorthOf(DUBLIN, (n % 9) / 2),
      category: CATEGORIES[n % CATEGORIES.length],
      title: `Meeting ${n}`,
      description: 'Everyone is welcome.',
      startAt: on(WEEK[n % 7]!, `${10 + (n % 12)}:00`),
    })),
  ]);
});

/** The titles of the cards that nothing covers or cuts, from the top down. */
const wholeCards = (page: Page) =>
  page.getByRole('article').evaluateAll((cards) =>
    cards
      .map((card) => ({ card, box: card.getBoundingClientRect() }))
      .filter(({ card, box }) =>
        [box.top + 1, box.bottom - 1].every((y) =>
          card.contains(document.elementFromPoint(200, y)),
        ),
      )
      .sort((a, b) => a.box.top - b.box.top)
      .map(({ card }) => card.querySelector('[role=link]')!.ariaLabel!.split(', ')[0]!),
  );

test('padel on Tuesday evening is joined with one word and four taps', async ({
  server,
  openApp,
}) => {
  const me = await signUp(server);
  const page = await openApp({ as: me, at: DUBLIN });
  await page.getByRole('searchbox').tap();
  await page.keyboard.type('padel');
  await page.getByRole('radio', { name: 'Tuesday' }).first().tap();
  await page.getByRole('checkbox', { name: 'Evening' }).tap();
  await expectListed(page, 'Pádel doubles');
  await page.getByRole('button', { name: 'Join Pádel doubles' }).tap();

  await expect(page.getByRole('article')).toContainText('Joined');
  expect(await me.call('GET', '/me/activities')).toMatchObject({
    items: [{ startAt: on(tuesday, '19:00') }],
  });
});

test('four cards fit, the header folds, and the list keeps its place behind a detail screen', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ as: await signUp(server), at: DUBLIN });
  await expect.poll(async () => (await wholeCards(page)).length).toBeGreaterThanOrEqual(4);

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1500);
  await expect(page.getByRole('radio', { name: 'Any day' })).not.toBeInViewport();
  await expect.poll(async () => (await wholeCards(page)).length).toBeGreaterThanOrEqual(5);
  const before = await wholeCards(page);

  await page.getByRole('link', { name: `${before[1]}, ` }).click();
  for (const text of [/^Hosted by/, 'Everyone is welcome.']) {
    await expect(shown(page, text)).toBeInViewport({ ratio: 1 });
  }

  await Promise.all([page.waitForResponse('**/activities?*'), press(page, 'Back')]);
  await expect.poll(() => wholeCards(page)).toEqual(before);

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, -100);
  await expect(page.getByRole('searchbox')).toBeInViewport();
});

test('on a small phone the map shows all 400, keeps its buttons clear, and asks to zoom in', async ({
  server,
  openApp,
}) => {
  const viewport = { width: 320, height: 568 };
  const page = await openApp({
    as: await signUp(server),
    at: DUBLIN,
    viewport,
    reducedMotion: 'reduce',
  });
  await press(page, 'Show map');
  await expect(shown(page, '400 activities')).toBeVisible();

  await page.getByRole('searchbox').fill('doubles');
  await expect(shown(page, '1 activity')).toBeVisible();
  await press(page, 'Pádel doubles, Sports');
  const zoomOut = page.getByRole('button', { name: 'Zoom out' });
  const [card, button] = [
    await page.getByRole('article').boundingBox(),
    await zoomOut.boundingBox(),
  ];
  expect(card!.y).toBeGreaterThan(button!.y + button!.height);

  await expect(async () => {
    await zoomOut.click();
    await expect(shown(page, 'Zoom in to search here')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await expect(page.getByRole('button', { name: 'Search this area' })).toBeHidden();
});
