// Shows a command's progress on standard error: a bar in a terminal, a line now and then in a log.
import { Presets, SingleBar } from 'cli-progress';
import type { Progress } from '../../platform/task';

export async function withProgressBar<T>(
  work: (report: (progress: Progress) => void) => Promise<T>,
): Promise<T> {
  const bar = new SingleBar(
    { format: '{label} {bar} {percentage}%', noTTYOutput: true },
    Presets.shades_classic,
  );
  return work(({ label, done, total = done }) => {
    if (!bar.isActive) bar.start(total, done, { label });
    bar.setTotal(total);
    bar.update(done, { label });
  }).finally(() => bar.stop());
}
