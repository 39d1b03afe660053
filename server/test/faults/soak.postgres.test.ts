import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../e2e/support/postgres';
import { connectSocket, freshStorage, httpClient, succeeded } from '../support';
import { outcome } from '../support/scene';
import { ROUNDS, SEED } from './effort';
import { expectNoErrorsLogged, serverProcesses } from './processes';
import { dice } from './samples';
import { audit, summary } from './soak/audit';
import { crowdUntilFault } from './soak/crowd';
import { type Ledger, seedLedger } from './soak/ledger';

const { serve } = await serverProcesses();

/** Resolves to how long the slower server took to refuse. */
async function expectUnavailable(urls: string[], { people: [person] }: Ledger) {
  const began = performance.now();
  const calls = urls
    .map((url) => httpClient(url, person!.token))
    .flatMap((client) => [client.get('/health'), client.get('/me'), client.post('/auth/sign-out')]);
  expect(await Promise.all(calls.map(outcome))).toEqual(calls.map(() => '503 unavailable'));
  return performance.now() - began;
}

/** A new title reaches the sockets, and adds nothing to an inbox. */
async function expectEventToCross(from: string, to: string, { upcoming: [activity] }: Ledger) {
  const { id, host, regular } = activity!;
  const listener = await connectSocket(to, regular.token);
  const title = `Renamed at ${performance.now()}`;
  await succeeded(httpClient(from, host.token).patch(`/activities/${id}`, { title }));
  expect(await listener.waitFor('activity.updated')).toContainEqual({ activityId: id });
  listener.socket.close();
}

test(
  `no acknowledged write is lost when PostgreSQL restarts ${ROUNDS} times under two servers`,
  { timeout: 60_000 * (1 + ROUNDS) },
  async ({ annotate }) => {
    const postgres = await startPostgres();
    onTestFinished(async () => {
      // The test may have failed while it was stopped.
      await postgres.start().catch(() => undefined);
      await postgres.remove();
    });
    const env = { ...(await freshStorage()), DATABASE_URL: postgres.url };
    const ledger = await seedLedger(env, 4 + 2 * ROUNDS);
    const servers = await Promise.all([serve(env), serve(env)]);
    const urls = servers.map(({ url }) => url) as [string, string];
    const roll = dice(SEED);
    let [writes, slowestRefusalMs] = [0, 0];

    for (let round = 1; round <= ROUNDS; round++) {
      const apps = await Promise.all(urls.map((u) => connectSocket(u, ledger.people[0]!.token)));
      writes += await crowdUntilFault(ledger, {
        urls,
        seed: SEED + round,
        faultAfter: 80 + roll(120),
        fault: () => sleep(roll(30)).then(() => postgres.stop(round % 2 ? 'immediate' : 'fast')),
      });
      slowestRefusalMs = Math.max(slowestRefusalMs, await expectUnavailable(urls, ledger));

      await postgres.start();
      await audit(urls[round % 2]!, ledger);
      // Each server has its apps connect again once it hears the others, so that they catch up.
      await Promise.all(apps.map((app) => app.closed()));
      await expectEventToCross(urls[0], urls[1], ledger);
      await expectEventToCross(urls[1], urls[0], ledger);
    }

    await postgres.stop();
    for (const server of servers) {
      expect((await server.stop()).exitCode).toBe(0);
      expectNoErrorsLogged(server);
    }
    const refusals = `the slowest 503 took ${Math.round(slowestRefusalMs)} ms`;
    await annotate(`${writes} writes acknowledged: ${summary(ledger)}; ${refusals}`);
  },
);
