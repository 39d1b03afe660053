// The program that `resizeApart` starts.
import { resizePhoto } from './resizePhoto';

process.on('message', async (job: Parameters<typeof resizePhoto>) => {
  process.send?.(await resizePhoto(...job));
});
