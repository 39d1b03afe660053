import { expect, test, vi } from 'vitest';
import { runTask } from '../../src/app/tasks/runTask';
import * as tasks from '../../src/app/tasks/tasks';
import { startTestServer } from '../support';

test('a task reports progress, results and errors, with or without a running server', async () => {
  const task = vi.spyOn(tasks, 'performTask');
  const server = await startTestServer();
  await server.signUp({ displayName: 'Zoë' });

  async function succeedThenFail() {
    const options = { report: vi.fn(), settings: server.context.settings };
    task.mockImplementationOnce(async ({ database, report }, _name, args) => {
      report({ label: 'Reading', done: 1, total: 2 });
      return [args, await database.db.selectFrom('users').select('displayName').execute()];
    });
    const args = { file: 'two\nlines' };
    expect(await runTask('backup', args, options)).toEqual([args, [{ displayName: 'Zoë' }]]);
    expect(options.report.mock.calls).toEqual([[{ label: 'Reading', done: 1, total: 2 }]]);
    task.mockRejectedValueOnce(new Error('No such file.'));
    await expect(runTask('backup', args, options)).rejects.toThrow('No such file.');
  }

  await succeedThenFail();
  await server.close();
  await succeedThenFail();
});
