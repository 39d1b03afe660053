// The real server of this test run, and ways to set a scene on it.
import type { Profile } from '@nearby/core';
import { signUp, type ServerUrls } from '../../../e2e/support/api';

export * from '../../../e2e/support/api';

export const server: ServerUrls = JSON.parse(process.env.TEST_SERVER!);

export const newPerson = (profile?: Partial<Profile>) => signUp(server, profile);
