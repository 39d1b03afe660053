// What every screen must pass: axe in light and dark, a role on each control, and no sideways spill.
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const PAGE_COLORS = { light: 'rgb(247, 247, 251)', dark: 'rgb(18, 14, 20)' };
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** Runs in the page. The app clips at its edges, so the document's own width proves nothing. */
function layoutFaults() {
  const scrollsSideways = (element: Element | null): boolean => {
    if (!element) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    return (
      (overflowX === 'auto' && overflowY === 'hidden') || scrollsSideways(element.parentElement)
    );
  };
  return [...document.body.querySelectorAll<HTMLElement>('*')].flatMap((element) => {
    if (!element.checkVisibility({ opacityProperty: true })) return [];
    if (element.closest('[aria-hidden=true], [inert], .maplibregl-map')) return [];
    const isControl = element.matches('[tabindex="0"], a, button, input, textarea');
    const hasText = [...element.childNodes].some(
      (node) => node instanceof Text && node.data.trim(),
    );
    if (!isControl && !hasText) return [];

    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -1 || right > document.documentElement.clientWidth + 1;
    const spills =
      getComputedStyle(element).overflowX === 'visible' &&
      element.scrollWidth > element.offsetWidth + 1;
    const faults = [
      ((isOutside && !scrollsSideways(element)) || (hasText && spills)) && 'overflows',
      element.matches('div[tabindex="0"]:not([role])') && 'has no role',
    ];
    return faults.filter(Boolean).map((fault) => `${fault}: ${element.outerHTML.slice(0, 300)}`);
  });
}

async function seriousViolations(page: Page, runOnly?: string[]) {
  // Left to itself, the builder sends and compiles a megabyte of axe twice for every run.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'void 0' : undefined;
  // These pages have no frames, and the legacy mode saves opening a second page for each run.
  const axe = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly });
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => [id, nodes.map(({ html }) => html)]);
}

/** Waits for the page to follow, as it must when the device turns dark at dusk. */
async function switchTo(page: Page, colorScheme: keyof typeof PAGE_COLORS) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('body')).toHaveCSS('background-color', PAGE_COLORS[colorScheme]);
}

export async function expectAccessible(page: Page, screen = 'The screen') {
  // Polled, since a screen may still be sliding in.
  await expect.poll(() => page.evaluate(layoutFaults), { message: screen }).toEqual([]);
  expect(await seriousViolations(page), screen).toEqual([]);
  // Only colours differ in the dark.
  await switchTo(page, 'dark');
  expect(await seriousViolations(page, COLOR_RULES), `${screen}, in the dark`).toEqual([]);
  await switchTo(page, 'light');
}
