import type { Page } from '@playwright/test';
import { signUp } from './support/api';
import { PHONE } from './support/browser';
import { expect, test } from './support/fixtures';

/** Playwright's own click would wait for the sheet to stop moving. */
const pressAtOnce = (page: Page, labels: string[]) =>
  page.evaluate(async (labels) => {
    for (const label of labels) {
      const button = () => document.querySelector<HTMLElement>(`[aria-label="${label}"]`);
      while (!button()) await new Promise((resolve) => setTimeout(resolve));
      button()!.click();
      await new Promise((resolve) => setTimeout(resolve));
    }
  }, labels);

test('a sheet closes and reopens while it moves, and closes from its backdrop', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ as: await signUp(server), at: { lat: -41, lon: 141 } });
  await pressAtOnce(page, ['Filters', 'Close']);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await pressAtOnce(page, ['Filters', 'Close', 'Filters']);
  await expect(page.getByRole('button', { name: 'Apply' })).toBeInViewport({ ratio: 1 });
  await page.mouse.click(195, 5);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

/** As on a busy device, where a frame runs long after the time that it is given. */
const LATE_FRAMES = `{
  const request = requestAnimationFrame;
  window.requestAnimationFrame = (draw) => request((time) => draw(time - 100));
}`;

test('with reduced motion and late frames, a sheet never leaps past its place', async ({
  server,
  openApp,
}) => {
  const as = await signUp(server);
  const page = await openApp({ as, at: { lat: -41, lon: 141 }, reducedMotion: 'reduce' });
  await page.evaluate(LATE_FRAMES);
  const tops = await page.evaluateHandle(() => {
    const seen: number[] = [];
    new MutationObserver(() => {
      const dialog = document.querySelector('[role="dialog"]');
      if (dialog) seen.push(dialog.getBoundingClientRect().top);
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return seen;
  });

  await pressAtOnce(page, ['Filters']);
  await expect(page.getByRole('button', { name: 'Apply' })).toBeInViewport({ ratio: 1 });
  await pressAtOnce(page, ['Close']);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const seen = await tops.jsonValue();
  expect(seen).not.toEqual([]);
  expect(seen.filter((top) => top < 0 || top > PHONE.viewport.height)).toEqual([]);
});
