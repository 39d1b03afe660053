// The real server of this test run, and ways to set a scene on it.
import type { Profile } from '@nearby/core';
import { publish as publishOnServer, signUp, type ServerUrls } from '../../../e2e/support/api';

export * from '../../../e2e/support/api';

export const server: ServerUrls & { pushRelayUrl: string } = JSON.parse(process.env.TEST_SERVER!);

export const newPerson = (profile?: Partial<Profile>) => signUp(server, profile);

const cancellations: (() => Promise<unknown>)[] = [];

export const publish: typeof publishOnServer = async (host, fields) => {
  const activity = await publishOnServer(host, fields);
  cancellations.push(() => host.call('POST', `/activities/${activity.id}/cancel`));
  return activity;
};

/** Discover is behind every screen, and would draw the cards of all earlier tests. */
export const cancelPublished = () =>
  Promise.allSettled(cancellations.splice(0).map((cancel) => cancel()));
