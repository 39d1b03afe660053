import type { Page } from '@playwright/test';
import { signUp } from './support/api';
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
