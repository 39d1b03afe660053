import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { freshStorage } from '../support';
import { ROUNDS, SEED } from './effort';
import { expectNoErrorsLogged, serverProcesses } from './processes';
import { dice } from './samples';
import { audit, summary } from './soak/audit';
import { crowdUntilFault } from './soak/crowd';
import { seedLedger } from './soak/ledger';

const { launch, serve } = await serverProcesses();

test(
  `no acknowledged write is lost when the server is killed ${ROUNDS} times`,
  { timeout: 60_000 * (1 + ROUNDS) },
  async ({ annotate }) => {
    const env = await freshStorage();
    const ledger = await seedLedger(env, 4 + 2 * ROUNDS);
    const roll = dice(SEED);
    let server = await serve(env);
    let writes = 0;

    for (let round = 1; round <= ROUNDS; round++) {
      writes += await crowdUntilFault(ledger, {
        urls: [server.url],
        seed: SEED + round,
        faultAfter: 80 + roll(120),
        fault: () => sleep(roll(30)).then(() => server.stop('SIGKILL')),
      });
      expectNoErrorsLogged(server);

      // Some starts are killed too, at whatever point of their recovery they have reached.
      if (round % 2 === 0) {
        const recovering = launch(env);
        await sleep(roll(2500));
        expect(await recovering.stop('SIGKILL')).toMatchObject({ exitCode: null, stderr: '' });
      }
      server = await serve(env);
      await audit(server.url, ledger);
    }

    const second = await launch(env).ended;
    expect([second.exitCode, second.stderr]).toEqual([1, expect.stringContaining('is using')]);
    await audit(server.url, ledger);
    await annotate(`${writes} writes acknowledged: ${summary(ledger)}`);
  },
);
