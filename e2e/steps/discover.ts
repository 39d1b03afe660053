// Reads Discover's cards, and fills an area with them.
import type { NewActivity } from '@nearby/core';
import { expect, type Page } from '@playwright/test';
import { publish, signUp, type ServerUrls } from '../support/api';

export const card = (page: Page, title: string) =>
  page.getByRole('link', { name: new RegExp(`^${title}, `) });

/** From the top down. The list recycles its cards, so the page's order is not the screen's. */
const titlesOn = (page: Page) =>
  page.locator('[role=article] [role=link]').evaluateAll((links) =>
    links
      .filter((link) => link.checkVisibility({ opacityProperty: true }))
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((link) => link.ariaLabel!.split(', ')[0]),
  );

export const expectListed = (page: Page, ...titles: string[]) =>
  expect.poll(() => titlesOn(page)).toEqual(titles);

/** With as many hosts as the limit of ten each calls for. */
export async function publishAll(server: ServerUrls, activities: Partial<NewActivity>[]) {
  for (let first = 0; first < activities.length; first += 10) {
    const host = await signUp(server);
    await Promise.all(activities.slice(first, first + 10).map((fields) => publish(host, fields)));
  }
}
