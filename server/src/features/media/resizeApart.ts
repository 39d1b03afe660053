// Resizes in a process of its own, since a process never gives back what a large photo took.
import { fork } from 'node:child_process';
import path from 'node:path';
import type { resizePhoto } from './resizePhoto';

const extension = path.extname(import.meta.url);

export const resizeApart: typeof resizePhoto = (...job) => {
  const resizer = fork(new URL(`resizer${extension}`, import.meta.url), {
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
    stdio: 'ignore',
  });
  return new Promise<Awaited<ReturnType<typeof resizePhoto>>>((resolve, reject) => {
    resizer.once('message', resolve).on('error', reject).once('exit', reject).send(job);
  }).finally(() => resizer.kill());
};
