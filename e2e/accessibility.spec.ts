// Walks every screen on the narrowest phone, with the longest unbroken and right-to-left text.
import { LIMITS } from '@nearby/core';
import type { Page } from '@playwright/test';
import { expectAccessible } from './steps/accessible';
import { fillFirstStep } from './steps/accounts';
import { field, pasteCoordinates, press } from './steps/hosting';
import { moderateOn } from './steps/moderating';
import { shown } from './steps/shown';
import { join, newPhone, publish, publishEnded, signUp } from './support/api';
import { expect, test } from './support/fixtures';

const viewport = { width: 320, height: 568 };
const longest = ({ max }) => 'W'.repeat(max);
const LONG_NAME = longest(LIMITS.displayName);
const ARABIC_NAME = 'ليلى عبد الرحمن';
const ARABIC_TITLE = 'نزهة عند شروق الشمس في الجبل!';
const LONG = {
  title: longest(LIMITS.title),
  description: longest(LIMITS.description),
  placeName: longest(LIMITS.placeName),
  address: longest(LIMITS.address),
};

const area = (lon) => ({ lat: -33, lon });

const twoPeople = (server) =>
  Promise.all([LONG_NAME, ARABIC_NAME].map((displayName) => signUp(server, { displayName })));

/** Checks the screen once it shows this text. */
async function check(page: Page, text: string | RegExp) {
  await shown(page, text).first().waitFor();
  await expectAccessible(page, String(text));
}

async function checkSheet(page: Page, opener: string | RegExp, text: string | RegExp) {
  await press(page, opener);
  await expect(page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
  await check(page, text);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('signing in and profile setup are accessible', async ({ openApp }) => {
  const page = await openApp({ viewport });
  await check(page, 'Send code');
  await checkSheet(page, /^Country/, 'Afghanistan');
  await page.getByLabel('Phone number').fill(newPhone());
  await press(page, 'Send code');
  await check(page, '6-digit code');
  await page.getByLabel('6-digit code').fill('123456');
  await check(page, 'Who are you?');
  await fillFirstStep(page, LONG_NAME, '1990-05-01');
  await press(page, 'English', 'checkbox');
  await check(page, 'Help people meet you');
});

test('finding, joining and reviewing are accessible', async ({ server, openApp }) => {
  const at = area(121);
  const [host, guest] = await twoPeople(server);
  const me = await signUp(server);
  await join(guest, await publish(host, { ...at, ...LONG, languages: ['en'] }));
  await publish(guest, { ...at, title: ARABIC_TITLE, languages: ['ar'] });
  await publishEnded(host, [guest, me], LONG);

  const page = await openApp({ viewport, as: me, at });
  await check(page, ARABIC_TITLE);
  await checkSheet(page, 'Filters', 'Apply');
  await checkSheet(page, /Choose a town/, 'Look around');
  await press(page, 'Show map');
  await check(page, '2 activities');
  await press(page, 'Show list');
  await page.getByRole('link', { name: LONG.title }).click();
  await press(page, 'Join');
  await check(page, '3 going');
  await checkSheet(page, 'Report', 'Harassment');
  await press(page, 'Back');

  await press(page, 'My activities', 'tab');
  await check(page, 'Upcoming');
  await press(page, 'Past', 'tab');
  await press(page, /^Review participants/);
  await page.getByRole('radio', { name: '4 stars' }).first().click();
  await check(page, 'Punctual');
  await page.getByRole('radio', { name: '2 stars' }).first().click();
  await press(page, 'Submit and finish');
  await check(page, 'Reviewed');
  await page.getByRole('link', { name: /Reviewed/ }).click();
  await check(page, '2.0 stars from 1 person at 1 activity');
  await checkSheet(page, 'How it works', 'Everyone starts at');
  await checkSheet(page, 'Block or report', /^Report /);
});

test('hosting, the inbox and settings are accessible', async ({ server, openApp }) => {
  const at = area(125);
  const [host, guest] = await twoPeople(server);
  const page = await openApp({ viewport, as: host, at });
  await press(page, 'Create', 'tab');
  const step = async (question, button = 'Next') => {
    await check(page, question);
    await press(page, button);
  };
  await check(page, 'What kind of activity?');
  await press(page, 'Coffee', 'radio');
  await field(page, 'Title').fill(LONG.title);
  await field(page, 'Description').fill(LONG.description);
  await step('What is the plan?');
  await press(page, 'Tomorrow', 'radio');
  await field(page, 'Starts').fill('09:30');
  await step('When is it?');
  await pasteCoordinates(page, at);
  await field(page, 'Name of the meeting point').fill(LONG.placeName);
  await step('Where do you meet?');
  await step('How many spots?');
  await step('Who can join?', 'Skip');
  await step('Show what it is like', 'Skip');
  await step('Is this right?', 'Publish');
  await check(page, /^Published/);
  await expect(page).toHaveURL(/\/activity\//);
  await join(guest, { id: page.url().split('/').at(-1)! });
  await press(page, /^People/);
  await check(page, 'Going');
  await checkSheet(page, /^More for/, 'View profile');
  await press(page, 'Back');
  await checkSheet(page, 'Cancel activity', /^Cancel .*\?/);

  await press(page, 'Back');
  await press(page, /^Inbox/, 'tab');
  await check(page, /joined\.$/);
  await press(page, 'Profile', 'tab');
  await press(page, 'Edit profile');
  await check(page, 'Display name');
  await press(page, 'Back');
  await press(page, 'Settings');
  await check(page, 'Remind me');
  await host.call('POST', '/blocks', { userId: guest.id });
  await press(page, 'Blocked people');
  await check(page, 'Unblock');
  await press(page, 'Back');
  await press(page, /^About/);
  await check(page, 'GeoNames');
});

test('the console and the share page are accessible', async ({ server, openApp }) => {
  const [host, guest] = await twoPeople(server);
  const { id } = await publish(host, { ...area(129), ...LONG });
  const note = longest(LIMITS.reportNote);
  await guest.call('POST', '/reports', {
    targetType: 'activity',
    targetId: id,
    reason: 'spam',
    note,
  });

  const page = await openApp({ viewport, site: 'console' });
  await check(page, 'Send code');
  await moderateOn(page, server);
  await check(page, note);
  await press(page.getByRole('article', { name: LONG.title }), 'Dismiss');
  await page.getByRole('link', { name: 'Log' }).click();
  await check(page, 'By Mo');
  await page.goto(`/a/${id}`);
  await check(page, LONG.title);
  await page.goto('/a/gone');
  await check(page, 'This activity is not available');
});
