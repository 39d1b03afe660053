// The server's side of the owner-only local socket: runs the task that a command sends.
import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';
import type { Context } from '../../model/context';
import type { Progress, TaskReply } from '../../platform/task';
import { performTask, type TaskName } from './tasks';

export function answerTask(context: Context, socket: Socket): void {
  const send = (reply: TaskReply) => socket.write(`${JSON.stringify(reply)}\n`);
  const report = (progress: Progress) => void send({ progress });
  const commandGone = new AbortController();
  socket.once('close', () => commandGone.abort());

  const lines = createInterface({ input: socket }).on('error', () => socket.destroy());
  lines.once('line', async (line) => {
    try {
      const { name, args } = JSON.parse(line) as { name: TaskName; args: unknown };
      const result = await performTask(
        { ...context, report, signal: commandGone.signal },
        name,
        args,
      );
      send({ result: result ?? null });
    } catch (error) {
      send({ error: error instanceof Error ? error.message : String(error) });
    }
    socket.end();
  });
}
