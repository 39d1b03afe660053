// Making a moderator with the built command, and signing in to the console.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Page } from '@playwright/test';
import { signUp } from '../support/api';
import type { TestServer } from '../support/serverProcess';
import { signInThroughScreens } from './accounts';
import { press } from './hosting';

export const changeRole = ({ dataDir }: TestServer, change: 'add' | 'remove', phone: string) =>
  promisify(execFile)(process.execPath, ['server/dist/nearby.js', 'moderator', change, phone], {
    env: { ...process.env, DATA_DIR: dataDir, DATABASE_URL: undefined },
  });

export async function signInToConsole(page: Page, phone: string) {
  await signInThroughScreens(page, phone);
  await press(page, 'Sign in');
}

export async function moderateOn(page: Page, server: TestServer) {
  const moderator = await signUp(server, { displayName: 'Mo' });
  await changeRole(server, 'add', moderator.phone);
  await signInToConsole(page, moderator.phone);
  await page.getByRole('link', { name: 'Log' }).waitFor();
  return moderator;
}
