import AxeBuilder from '@axe-core/playwright';
import { signInThroughScreens } from './steps/accounts';
import { press } from './steps/hosting';
import { changeRole, moderateOn, signInToConsole } from './steps/moderating';
import { shown } from './steps/shown';
import { join, newPhone, publish, signUp } from './support/api';
import { expect, test } from './support/fixtures';

const SUSPENDED = /This account has been suspended by a moderator\..* help@nearby\.example/;

const area = (lon) => ({ lat: -29, lon });

const report = (reporter, targetType, { id }, note = '') =>
  reporter.call('POST', '/reports', { targetType, targetId: id, reason: 'spam', note });

const queued = (desk, name) => desk.getByRole('article', { name, exact: true });

async function confirmOn(row, name) {
  await press(row, name);
  await press(row.getByRole('dialog'), name);
}

test('a reported activity is hidden from the console, leaves the app, and comes back on Undo', async ({
  server,
  openApp,
}) => {
  const at = area(120);
  const [host, guest] = await Promise.all([signUp(server), signUp(server, { displayName: 'Gil' })]);
  const activity = await join(guest, await publish(host, { ...at, title: 'Crypto brunch' }));
  const app = await openApp({ as: guest, at, path: `/activity/${activity.id}` });
  await press(app, 'Report');
  await press(app, 'Spam', 'radio');
  await app.getByLabel('Note (optional)').fill('It is a sales pitch.');
  await press(app, 'Submit');
  await press(app, 'Done');

  const desk = await openApp({ site: 'console' });
  await moderateOn(desk, server);
  const row = queued(desk, 'Crypto brunch');
  await expect(row).toContainText(/Spam.*It is a sales pitch\..*From Gil/);
  await confirmOn(row, 'Hide activity');
  await expect(row).toHaveCount(0);
  await expect(shown(app, 'This activity is not available')).toBeVisible();
  await press(app, 'Find something else');
  await expect(app.getByRole('button', { name: 'Create one' })).toBeVisible();

  await press(desk.getByRole('status'), 'Undo');
  await expect(desk.getByRole('status')).toContainText('Restored Crypto brunch');
  await app.reload();
  await expect(app.getByRole('article')).toContainText('Crypto brunch');
});

test('a suspended person is told at once and at sign-in, until the log undoes it', async ({
  server,
  openApp,
}) => {
  const at = area(124);
  const [sam, witness] = await Promise.all([
    signUp(server, { displayName: 'Sam' }),
    signUp(server),
  ]);
  await publish(sam, { ...at, title: 'Night drive' });
  await report(witness, 'user', sam);
  const [his, hers] = await Promise.all([openApp({ as: sam, at }), openApp({ as: witness, at })]);
  for (const app of [his, hers])
    await expect(app.getByRole('article')).toContainText('Night drive');

  const desk = await openApp({ site: 'console' });
  await moderateOn(desk, server);
  await press(queued(desk, 'Sam'), 'Suspend');
  await press(desk.getByRole('dialog'), 'Cancel');
  await confirmOn(queued(desk, 'Sam'), 'Suspend');
  await expect(shown(his, SUSPENDED)).toBeVisible();
  await hers.reload();
  await expect(hers.getByRole('button', { name: 'Create one' })).toBeVisible();
  await hers.goto(`/app/user/${sam.id}`);
  await expect(shown(hers, 'Profile not available')).toBeVisible();

  await signInThroughScreens(his, sam.phone);
  await expect(his.getByRole('alert').filter({ hasText: SUSPENDED })).toBeVisible();

  await desk.getByRole('link', { name: 'Log' }).click();
  const entry = desk.getByRole('listitem').filter({ hasText: 'Suspended Sam' });
  await expect(entry).toContainText('By Mo');
  await press(entry, 'Undo');
  await expect(desk.getByRole('listitem').first()).toContainText('Reinstated Sam');
  await expect(entry.getByRole('button')).toHaveCount(0);
  await his.getByLabel('6-digit code').fill('123456');
  await expect(his.getByRole('tab', { name: /Discover/ })).toBeVisible();
});

test('a further report shows, a dismissal is undone, and hiding follows a suspension', async ({
  server,
  openApp,
}) => {
  const [host, guest] = await Promise.all([signUp(server), signUp(server)]);
  const activity = await join(guest, await publish(host, { ...area(132), title: 'Cellar party' }));
  for (const note of ['An advert.', 'He locked the door.'])
    await report(guest, 'activity', activity, note);

  const desk = await openApp({ site: 'console' });
  await moderateOn(desk, server);
  const [row, outcome] = [queued(desk, 'Cellar party'), desk.getByRole('status')];
  await press(row, 'Dismiss');
  await expect(row).toHaveCount(0);
  await press(outcome, 'Undo');
  await expect(row).toContainText(/An advert\..*He locked the door\./);
  await confirmOn(row, 'Suspend host');
  await confirmOn(outcome, 'Hide activity');
  await expect(outcome).toContainText('Hid Cellar party');
});

test('markup in names, titles and notes shows as text, on a page that fits a phone', async ({
  server,
  openApp,
}) => {
  const name = '<img src=x onerror=alert(1)>';
  const title = '<b>Bold</b> &amp; <script>alert(2)</script>';
  const note = `<a href="/x">link</a> ${'w'.repeat(300)}`;
  const [host, ...reporters] = await Promise.all(
    [1, 2, 3].map(() => signUp(server, { displayName: name })),
  );
  const activity = await publish(host, { ...area(128), title, description: '<i>Slanted</i>' });
  for (const reporter of reporters) await report(reporter, 'activity', activity, note);
  await host.call('PATCH', `/activities/${activity.id}`, { description: 'Harmless now' });
  await join(reporters[0], activity);
  const message = await host.call('POST', `/activities/${activity.id}/messages`, { text: note });
  await reporters[0].call('POST', '/reports', {
    targetType: 'user',
    targetId: host.id,
    reason: 'spam',
    messageId: message.id,
  });

  const desk = await openApp({ site: 'console' });
  await moderateOn(desk, server);
  const row = queued(desk, title).first();
  await row.getByText('1 other report').click();
  for (const text of [
    `Hosted by ${name}`,
    `From ${name}`,
    note,
    '<i>Slanted</i>',
    'Harmless now',
  ]) {
    await expect(row).toContainText(text);
  }
  const aboutMessage = queued(desk, name);
  for (const text of [`Messages in “${title}”`, `Reported: ${name}`, note]) {
    await expect(aboutMessage).toContainText(text);
  }
  await expect(row.or(aboutMessage).locator('img, b, script, a, i')).toHaveCount(0);
  expect(await desk.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
  expect((await new AxeBuilder({ page: desk }).analyze()).violations).toEqual([]);

  await press(row, 'Dismiss');
  await desk.getByRole('link', { name: 'Log' }).click();
  await expect(desk.getByRole('listitem').first()).toContainText(`Dismissed a report of ${title}`);
});

test('only moderators get in, and the queue pages, fails and recovers', async ({
  emptyServer: server,
  openApp,
}) => {
  const reporter = await signUp(server);
  const desk = await openApp({ server, site: 'console' });
  await signInToConsole(desk, newPhone());
  await expect(desk.getByRole('alert')).toContainText('This number has no profile yet');
  await signInToConsole(desk, reporter.phone);
  await expect(desk.getByRole('alert')).toContainText('This account is not a moderator');
  const moderator = await moderateOn(desk, server);
  await expect(desk.getByText('No open reports')).toBeVisible();

  const names = Array.from({ length: 22 }, (_, index) => `Person ${index + 1}`);
  for (const displayName of names) {
    await report(reporter, 'user', await signUp(server, { displayName }));
  }
  await desk.route('**/moderation/**', (route) => route.abort());
  await desk.reload();
  await expect(desk.getByRole('alert')).toContainText('The server cannot be reached');
  await desk.unrouteAll();
  await press(desk, 'Try again');
  const listed = desk.getByRole('article').getByRole('heading');
  await expect(listed).toHaveText(names.slice(0, 20));
  await press(desk, 'Show more');
  await expect(listed).toHaveText(names);

  await press(queued(desk, 'Person 1'), 'Dismiss');
  await expect(listed).toHaveText(names.slice(1));
  await expect(desk.getByRole('link', { name: 'Queue (21)' })).toBeVisible();

  await changeRole(server, 'remove', moderator.phone);
  await desk.getByRole('link', { name: 'Log' }).click();
  await expect(desk.getByRole('alert')).toContainText('This account is not a moderator');
});

for (const where of ['that tab', 'another tab']) {
  test(`a sign-out made offline ends the token once ${where} is online`, async ({
    server,
    openApp,
  }) => {
    const desk = await openApp({ site: 'console' });
    await moderateOn(desk, server);
    const signOut = desk.getByRole('button', { name: 'Sign out' });
    await signOut.waitFor();
    const token = await desk.evaluate(() => sessionStorage.getItem('nearby.console.token'));
    const status = async () =>
      (await fetch(`${server.url}/me`, { headers: { authorization: `Bearer ${token}` } })).status;

    await desk.context().setOffline(true);
    await signOut.click();
    await expect(signOut).toBeHidden();
    expect(await status()).toBe(200);
    if (where === 'another tab') await desk.close();
    await desk.context().setOffline(false);
    if (desk.isClosed()) await (await desk.context().newPage()).goto('/console/');
    await expect.poll(status).toBe(401);
  });
}
