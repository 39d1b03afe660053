import { randomBytes } from 'node:crypto';
import type { Page, WebSocketRoute } from '@playwright/test';
import { administer, urlOfDatabase } from '../server/test/support/postgres';
import { CACHE_DIR } from '../server/test/support/templates';
import { expectAccessible } from './steps/accessible';
import { press } from './steps/hosting';
import { hoursFromNow, join, publish, signUp } from './support/api';
import { expect, test as base } from './support/fixtures';
import { freePort } from './support/postgres';
import { serveOn } from './support/serveCommand';

const test = base.extend<{ serveShared: (port: number) => ReturnType<typeof serveOn> }>({
  /** Starts servers on one new PostgreSQL database. */
  async serveShared({}, provide, { outputDir }) {
    test.skip(!process.env.TEST_DATABASE_URL, 'Several servers need TEST_DATABASE_URL.');
    const name = `nearby_e2e_${randomBytes(6).toString('hex')}`;
    await administer(`create database ${name}`);
    const env = { DATABASE_URL: urlOfDatabase(name), DATA_DIR: outputDir, CACHE_DIR };
    const started: ReturnType<typeof serveOn>[] = [];
    await provide((port) => started[started.push(serveOn(port, env)) - 1]);
    for (const server of started) await (await server).stop('SIGKILL');
    await administer(`drop database ${name} with (force)`);
  },
});

/** As they lie on the screen, from the top. */
const textsOn = (page: Page) =>
  page
    .getByRole('log')
    .getByRole('button', { name: /: / })
    .evaluateAll((bubbles) =>
      bubbles
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((bubble) => bubble.ariaLabel?.split(': ')[1]),
    );

const expectThread = (pages: Page[], texts: string[]) =>
  Promise.all(pages.map((page) => expect.poll(() => textsOn(page)).toEqual(texts)));

async function send(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('two browsers on two servers keep one order across a dropped socket and a killed server', async ({
  serveShared,
  openApp,
}) => {
  const ports = await Promise.all([freePort(), freePort()]);
  const [first, second] = await Promise.all(ports.map(serveShared));
  const [ana, tom] = await Promise.all([signUp(first), signUp(second, { displayName: 'Tom' })]);
  const path = `/activity/${(await join(tom, await publish(ana))).id}/messages`;
  const hers = await openApp({ server: first, as: ana, path });
  const his = await openApp({ server: second, as: tom, site: 'console' });
  const line: { isCut?: boolean; socket?: WebSocketRoute } = {};
  await his.routeWebSocket(/socket\.io/, (socket) => {
    if (line.isCut) return socket.close();
    line.socket = socket;
    return void socket.connectToServer();
  });
  await his.goto(`/app${path}`);

  await Promise.all([send(hers, 'A'), send(his, 'B')]);
  await expect.poll(() => textsOn(hers)).toHaveLength(2);
  const opening = (await textsOn(hers)) as string[];
  await expectThread([his], opening);

  line.isCut = true;
  await line.socket?.close();
  await send(hers, 'C');
  await expectThread([hers], [...opening, 'C']);
  await send(his, 'D');
  await expectThread([his], [...opening, 'D']);
  line.isCut = false;
  await expectThread([hers, his], [...opening, 'C', 'D']);

  await second.stop('SIGKILL');
  await send(his, 'F');
  await expect(his.getByText('Not sent')).toBeVisible();
  await send(hers, 'E');
  await serveShared(ports[1]);
  await press(his, 'Send again');
  await expectThread([hers, his], [...opening, 'C', 'D', 'E', 'F']);
});

test('a long thread pages backwards, shows markup as text, and fits the narrowest phone', async ({
  server,
  openApp,
}) => {
  const people = await Promise.all(
    ['W'.repeat(40), 'ليلى', 'Tom'].map((displayName) => signUp(server, { displayName })),
  );
  const { id } = await publish(people[0], { lat: -27, lon: 120, startAt: hoursFromNow(1) });
  for (const guest of people.slice(1)) await join(guest, { id });
  const markup = '<img src=x onerror=alert(1)>';
  const texts = [
    'The first',
    ...Array.from({ length: 23 }, (_, n) => `No. ${n}`),
    'W'.repeat(200),
    markup,
  ];
  for (const [index, text] of texts.entries()) {
    await people[index % 3].call('POST', `/activities/${id}/messages`, { text });
  }

  const viewport = { width: 320, height: 568 };
  const page = await openApp({ as: people[2], viewport, path: `/activity/${id}/messages` });
  const thread = page.getByRole('log');
  await expect(thread.getByText(markup)).toBeInViewport();
  await expectAccessible(page);
  await thread.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(thread.getByText('The first')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await press(page, 'I’m here');
  await expect(thread.getByText('I’m here')).toBeInViewport();
});
