// Discover's map, drawn by the browser's engine.
import { card, publishAll } from './steps/discover';
import { press } from './steps/hosting';
import { shown } from './steps/shown';
import { hoursFromNow, kmNorthOf, signUp } from './support/api';
import { expect, test } from './support/fixtures';

const at = { lat: 25, lon: 10 };

test('the map holds more than the list has loaded, joins from a pin, and searches after a pan', async ({
  server,
  openApp,
}) => {
  const crowd = Array.from({ length: 22 }, (_, n) => ({
    ...at,
    title: `Stall ${n}`,
    startAt: hoursFromNow(500),
  }));
  await publishAll(server, [
    ...crowd,
    { ...kmNorthOf(at, 20), title: 'Dunes', startAt: hoursFromNow(600) },
    { ...kmNorthOf(at, 35), title: 'Oasis' },
  ]);
  const page = await openApp({ coasts: true, as: await signUp(server), at });
  const pin = (title: string) => page.getByRole('button', { name: `${title}, Outdoors & hiking` });
  await press(page, 'Show map');
  await expect(shown(page, '23 activities')).toBeVisible();
  await expect(page.getByRole('button', { name: '22 activities here' })).toBeVisible();

  await pin('Dunes').click();
  await press(page, 'Join Dunes');
  await expect(page.getByRole('article')).toContainText('Joined');
  await expect(page.getByText('GeoNames')).toBeInViewport();
  await expect(pin('Oasis')).toBeHidden();

  await page.mouse.move(60, 320);
  await page.mouse.down();
  await page.mouse.move(60, 520, { steps: 4 });
  await page.mouse.up();
  await press(page, 'Search this area');
  await pin('Oasis').click();
  await expect(card(page, 'Oasis')).toBeVisible();
  await expect(shown(page, /km of the map’s centre/)).toBeVisible();

  await press(page, 'Nearby', 'tab');
  await press(page, '22 activities here');
  await expect(page.getByRole('button', { name: /^Stall \d+, / })).toHaveCount(22);
});
