// Creates an activity through the eight steps, as a host would.
import type { Point } from '@nearby/core';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

export interface Plan {
  /** Pasted as coordinates. */
  at: Point;
  category?: string;
  title?: string;
  /** "YYYY-MM-DD". Tomorrow, if left out. */
  date?: string;
  time?: string;
  placeName?: string;
  spots?: number;
  /** The labels of the chips to choose, such as "Spanish". */
  restrictions?: string[];
  photo?: boolean;
}

export const press = (
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' | 'checkbox' | 'tab' = 'button',
) => page.getByRole(role, { name, exact: true }).click();

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** From any tab, through the first three steps. */
export async function reachPlaceStep(page: Page, plan: Omit<Plan, 'at'> = {}) {
  const { category = 'Outdoors & hiking', title = 'Sunrise hike', date, time = '09:30' } = plan;
  await press(page, 'Create', 'tab');
  await press(page, category, 'radio');
  await field(page, 'Title').fill(title);
  await press(page, 'Next');
  await (date ? field(page, 'Date').fill(date) : press(page, 'Tomorrow', 'radio'));
  await field(page, 'Starts').fill(time);
  await press(page, 'Next');
}

export async function pasteCoordinates(page: Page, { lat, lon }: Point) {
  await field(page, 'Search for a place').fill(`${lat.toFixed(6)}, ${lon.toFixed(6)}`);
  await press(page, /^Put the pin here/);
}

export async function choosePhoto(page: Page, buffer?: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, /Add a photo|Replace photo/);
  const create = { width: 2400, height: 1600, channels: 3, background: 'seagreen' } as const;
  await (
    await chooser
  ).setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await sharp({ create }).jpeg().toBuffer()),
  });
}

/** From the place step, once a place is chosen. */
export async function reachPreview(
  page: Page,
  { spots = 4, restrictions = [], photo }: Omit<Plan, 'at'> = {},
) {
  await press(page, 'Next');
  await field(page, 'Spots').fill(String(spots));
  await press(page, 'Next');
  for (const label of restrictions) await press(page, label, 'checkbox');
  await press(page, restrictions.length > 0 ? 'Next' : 'Skip');
  if (photo) await choosePhoto(page);
  await press(page, photo ? 'Next' : 'Skip');
}

/** Answers the id of the new activity, whose screen is then open. */
export async function pressPublish(page: Page) {
  await press(page, 'Publish');
  await expect(page).toHaveURL(/\/activity\/[\w-]+$/);
  return page.url().split('/').at(-1)!;
}

export async function publishThroughScreens(page: Page, plan: Plan) {
  await reachPlaceStep(page, plan);
  await pasteCoordinates(page, plan.at);
  await field(page, 'Name of the meeting point').fill(plan.placeName ?? 'The viewpoint');
  await reachPreview(page, plan);
  return pressPublish(page);
}
