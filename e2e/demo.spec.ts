// `npm run demo`, from its command to its account's first screen.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { CATEGORIES, type Activity, type Page } from '@nearby/core';
import { signInThroughScreens } from './steps/accounts';
import { card } from './steps/discover';
import { press } from './steps/hosting';
import { shown } from './steps/shown';
import { call } from './support/api';
import { expect, test } from './support/fixtures';

const TOKYO = { lat: 35.68, lon: 139.69 };
const READY = 'The demo account is';

test('the demo account sees the samples from the other side of the world', async ({ openApp }) => {
  test.slow();
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'nearby-demo-'));
  const demo = spawn(
    process.execPath,
    ['--liftoff-only', '--import', 'tsx', 'server/src/app/demo/main.ts', 'Porto'],
    {
      env: { ...process.env, DATA_DIR, CACHE_DIR: 'node_modules/.cache/nearby', PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(demo, 'exit');

  try {
    let printed = '';
    for await (const line of createInterface(demo.stdout)) {
      printed += `${line}\n`;
      if (line.includes(READY)) break;
    }
    demo.stdout.resume();
    expect(printed).toContain(READY);
    const [url] = printed.match(/http:\/\/127\.0\.0\.1:\d+/)!;
    const [phone] = printed.match(/\+\d{11}/)!;
    const page = await openApp({ server: { url }, at: TOKYO });
    await signInThroughScreens(page, phone);
    await expect(shown(page, 'Within 25 km of Porto')).toBeVisible();

    const token = await page.evaluate(() => localStorage.getItem('nearby.token')!);
    const all = await call<Page<Activity>>(
      `${url}/activities?scope=global&limit=100`,
      'GET',
      undefined,
      token,
    );
    expect(new Set(all.items.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
    expect(all.nextCursor).not.toBeNull();
    await expect(card(page, all.items[0]!.title)).toBeVisible();

    await press(page, /Choose a town/);
    await press(page, 'Use my location');
    await expect(shown(page, /The nearest activity is [\d,]+ km away/)).toBeVisible();
  } finally {
    demo.kill();
    await exited;
    await rm(DATA_DIR, { recursive: true });
  }
});
