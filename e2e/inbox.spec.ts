// Hearing of changes: the inbox, notifications and reminders in a browser.
import { AxeBuilder } from '@axe-core/playwright';
import type { Page, WebSocketRoute } from '@playwright/test';
import { field } from './steps/hosting';
import { shown } from './steps/shown';
import { hoursFromNow, join, publish, signUp, type ServerUrls } from './support/api';
import { expect, test } from './support/fixtures';

/** It keeps UTC all year, and no other test goes there. */
const REYKJAVIK = { lat: 64.1466, lon: -21.9426 };

async function hike(server: ServerUrls) {
  const [host, guest] = [await signUp(server), await signUp(server, { displayName: 'Tom' })];
  const startAt = `${hoursFromNow(72).slice(0, 10)}T18:00:00Z`;
  const activity = await publish(host, { startAt, ...REYKJAVIK });
  await join(guest, activity);
  return { host, guest, id: activity.id, startAt };
}

async function moveToEight(page: Page) {
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('button', { name: /^Time/ }).click();
  await field(page, 'Starts').fill('20:00');
  await page.getByRole('button', { name: 'Preview', exact: true }).click();
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(shown(page, /20:00 to 22:00/).first()).toBeVisible();
}

const pushesOn = (page: Page) => page.evaluate('notifications');

async function socketSwitch(page: Page) {
  const open: WebSocketRoute[] = [];
  let blocked = false;
  await page.routeWebSocket(/socket\.io/, (route) => {
    if (blocked) return route.close();
    open.push(route, route.connectToServer());
  });
  return {
    async cut() {
      blocked = true;
      for (const route of open.splice(0)) await route.close();
    },
    mend: () => void (blocked = false),
  };
}

for (const disconnected of [false, true]) {
  const also = disconnected ? ', also after being disconnected' : '';
  test(`Acceptance check 8: a new start time reaches a guest as a push and an inbox entry${also}`, async ({
    server,
    openApp,
  }) => {
    const { host, guest, id } = await hike(server);
    const page = await openApp({ as: guest, path: '/inbox' });
    const socket = await socketSwitch(page);
    await page.reload();
    await expect(page.getByText('Nothing new')).toBeVisible();
    const hostsPhone = await openApp({ as: host, path: `/activity/${id}` });

    if (disconnected) await socket.cut();
    await moveToEight(hostsPhone);
    if (disconnected) expect(await pushesOn(page)).toEqual([]);
    socket.mend();

    await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible({
      timeout: 45_000,
    });
    await page.getByRole('link', { name: /^Unread\. Sunrise hike: .*20:00/ }).click();
    await expect(shown(page, /20:00 to 22:00/)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('link', { name: /^Sunrise hike: / })).toHaveCount(1);
    await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
    expect(await pushesOn(page)).toEqual([expect.stringMatching(/^Sunrise hike: .*20:00/)]);
  });
}

test('the inbox pages back to its first entry', async ({ server, openApp }) => {
  const { host, guest, id, startAt } = await hike(server);
  await host.call('PATCH', `/activities/${id}`, { startAt: startAt.replace('T18', 'T20') });
  for (let edit = 0; edit < 55; edit++) {
    // An inbox keeps only 5 unread edits of one activity.
    if (edit % 5 === 0) await guest.call('POST', '/notifications/read', {});
    await host.call('PATCH', `/activities/${id}`, { description: `Take ${edit}` });
  }
  const page = await openApp({ as: guest, path: '/inbox' });
  await expect(page.getByText('5 unread')).toBeVisible();
  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('link', { name: /20:00/ })).toBeInViewport({ timeout: 300 });
  }).toPass();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByRole('link', { name: /^Unread/ })).toHaveCount(0);
});

test('settings outlast a reload, and a reminder shows in the page at the chosen lead', async ({
  server,
  openApp,
}) => {
  const { guest, id, startAt } = await hike(server);
  const page = await openApp({ as: guest, path: '/settings' });
  await page.getByRole('radio', { name: '15 min' }).click();
  await page.getByRole('switch', { name: 'New guests' }).click();
  await page.getByText('Review prompts').click();
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations.map((violation) => violation.id)).toEqual([]);

  // As in Safari on a phone.
  await page.addInitScript(
    'addEventListener("DOMContentLoaded", () => delete window.Notification)',
  );
  await page.clock.install();
  await page.reload();
  const off = ['New guests', 'Review prompts', 'Private guest'];
  for (const name of off) await expect(page.getByRole('switch', { name })).not.toBeChecked();
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(off.length);
  await page.getByRole('button', { name: /^About/ }).click();
  await expect(page.getByRole('link', { name: /OpenStreetMap.*ODbL/ })).toBeVisible();
  await page.waitForFunction(() => localStorage['nearby.account.reminders']?.includes('Sunrise'));

  const reminder = page.getByText(/^Sunrise hike: Starts at 18:00/);
  await page.clock.fastForward(Date.parse(startAt) - Date.now() - 17 * 60_000);
  await expect(reminder).toBeHidden();
  await page.clock.fastForward(3 * 60_000);
  await expect(reminder).toBeVisible();
  await page.getByRole('button', { name: 'Open' }).click();
  await expect(page).toHaveURL(new RegExp(`/activity/${id}$`));
});
