// Signing in and setting up a profile, through the screens.
import type { Page } from '@playwright/test';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

export async function signInThroughScreens(page: Page, phone: string) {
  await page.getByLabel('Phone number').fill(phone);
  await press(page, 'Send code');
  await page.getByLabel('6-digit code').fill('123456');
}

export async function fillFirstStep(page: Page, name: string, birthDate: string) {
  await page.getByLabel('Display name').fill(name);
  await page.getByLabel('Birth date').fill(birthDate);
  await page.getByRole('radio', { name: 'Woman' }).click();
  await press(page, 'Next');
}

/** `photo` is a JPEG. */
export async function setUpProfileThroughScreens(page: Page, name: string, photo?: Buffer) {
  await fillFirstStep(page, name, '1990-05-01');
  await page.getByRole('checkbox', { name: 'English' }).click();
  if (photo) await addPhoto(page, photo);
  await press(page, 'Save profile');
}

async function addPhoto(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Add a photo'),
  ]);
  await Promise.all([
    page.waitForResponse('**/media'),
    chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }),
  ]);
  await page.getByRole('progressbar', { name: 'Uploading the photo' }).waitFor({ state: 'hidden' });
}
