import fs from 'node:fs';
import { HOUR_MS } from '@nearby/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { migrate } from '../../src/platform/db/migrate';
import { freshStorage, startNode, serverWithOwnStorage } from '../support';

const { signUp, publish, nobody, clock, context } = await serverWithOwnStorage();

test('with little room it refuses writes, says so, keeps reading, and recovers unaided', async () => {
  const host = await signUp();
  const { id, title } = await publish(host);
  // Long enough for a request to renew its session, which is a write.
  clock.advance(2 * HOUR_MS);
  const disk = vi.spyOn(fs, 'statfsSync').mockReturnValue({ bsize: 1024 * 1024, bavail: 12 });
  const edit = () => host.patch(`/activities/${id}`, { title: 'Renamed' });

  for (const answer of [
    await edit(),
    await host.upload(Buffer.from('x')),
    await nobody.get('/health'),
  ]) {
    expect([answer.status, answer.body.error.code]).toEqual([503, 'disk_full']);
  }
  expect((await host.get(`/activities/${id}`)).body.title).toBe(title);
  for (const path of ['/me', '/me/activities', '/notifications', '/activities?scope=global']) {
    expect((await host.get(path)).status, path).toBe(200);
  }
  await expect(migrate(context.database), 'as at a restart').resolves.toBeUndefined();

  disk.mockRestore();
  expect((await edit()).body.title).toBe('Renamed');
  expect((await nobody.get('/health')).status).toBe(200);
});

test('a database that panics ends the process', async () => {
  const { DATA_DIR } = await freshStorage();
  const source = new URL('../../src/platform/db/durablePglite.ts', import.meta.url);
  const script = `
    const { openDurablePglite } = await import(${JSON.stringify(source)});
    const { default: fs } = await import('node:fs');
    const database = await openDurablePglite(process.env.DATA_DIR + '/database');
    fs.writeSync = () => { throw Object.assign(new Error('Full'), { code: 'ENOSPC' }); };
    for (const name of 'ab') await database.exec('create table ' + name + ' ()').catch(() => {});`;
  const { ended, stop } = startNode(['--import', 'tsx', '--input-type=module', '-e', script], {
    DATA_DIR,
  });
  onTestFinished(async () => void (await stop('SIGKILL')));
  expect(await ended).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('panicked') });
});
