// What every screen must pass: axe, a role on each control, and nothing that spills out sideways.
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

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

export async function expectAccessible(page: Page, screen?: string) {
  // Polled, since a screen may still be sliding in.
  await expect.poll(() => page.evaluate(layoutFaults), { message: screen }).toEqual([]);
  // These pages have no frames, and the legacy mode saves opening a second page for each run.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const serious = (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => [id, nodes.map(({ html }) => html)]);
  expect(serious, screen).toEqual([]);
}
