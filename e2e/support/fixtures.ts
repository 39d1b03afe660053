// What every browser test starts from: a real server, and phones to open the app on.
import type { Point } from '@nearby/core';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { launchOptions, PHONE } from './browser';
import { startTestServer, type TestServer } from './serverProcess';

export interface PhoneOptions extends BrowserContextOptions {
  /** Already signed in as this person. */
  as?: { token: string };
  /** The device's position, with location allowed. */
  at?: Point;
  /** A route of the app, such as /activity/ID. */
  path?: string;
  /** Draws the map's coasts, which takes longer than the rest of most tests. */
  coasts?: boolean;
  site?: 'app' | 'console';
  server?: Pick<TestServer, 'url'>;
}

interface Fixtures {
  needsBrowser: undefined;
  /** A server of this test's own, with nobody and nothing on it. */
  emptyServer: TestServer;
  /** Opens the app on a new phone. The test fails if the page throws or leaves this machine. */
  openApp(options?: PhoneOptions): Promise<Page>;
}

/** Allowed and collected. Otherwise a review prompt would be a toast, at a moment of its own. */
const NOTIFICATIONS = `window.notifications = [];
  window.Notification = class {
    static permission = 'granted';
    constructor(title, { body }) { notifications.push(title + ': ' + body); }
    close() {}
  };`;

async function withServer(provide: (server: TestServer) => Promise<void>) {
  const server = await startTestServer();
  await provide(server);
  await server.stop();
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  needsBrowser: [
    async ({}, provide) => {
      test.skip(!launchOptions.executablePath, 'No Chromium or Chrome found. Set CHROME_PATH.');
      await provide(undefined);
    },
    { auto: true },
  ],
  /** Shared by the tests of one worker, so each keeps its activities to an area of its own. */
  server: [({}, provide) => withServer(provide), { scope: 'worker' }],
  emptyServer: ({}, provide) => withServer(provide),

  async openApp({ browser, server: shared }, provide) {
    const pages: Page[] = [];
    const faults: string[] = [];
    await provide(
      async ({ as, at, coasts, path = '/', site = 'app', server = shared, ...options } = {}) => {
        const localStorage = as ? [{ name: 'nearby.token', value: as.token }] : [];
        const context = await browser.newContext({
          ...PHONE,
          baseURL: server.url,
          storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
          ...(at && {
            geolocation: { latitude: at.lat, longitude: at.lon },
            permissions: ['geolocation'],
          }),
          ...options,
        });
        await context.addInitScript(NOTIFICATIONS);
        if (!coasts) await context.route('**/land-*.js', (route) => route.abort());
        const page = await context.newPage();
        pages.push(page);
        page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
        page.on('request', (request) => {
          const { protocol, hostname, href } = new URL(request.url());
          if (protocol.startsWith('http') && hostname !== '127.0.0.1')
            faults.push(`Fetched ${href}`);
        });
        await page.goto(`/${site}${path}`);
        return page;
      },
    );
    for (const page of pages) await page.context().close();
    expect(faults).toEqual([]);
  },
});

export { expect };
