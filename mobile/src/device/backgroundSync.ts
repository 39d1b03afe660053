// A job that the system runs now and then, also while the app is closed.
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'nearby.sync';

/** Android's shortest period. Both systems may wait much longer. */
const EVERY_MIN = 15;

/** Call it as the bundle loads: a launch for the task draws no screen. */
export function defineBackgroundSync(job: () => Promise<void>) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, () =>
    job().then(
      () => Success,
      () => Failed,
    ),
  );
}

export const startBackgroundSync = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MIN });

export const stopBackgroundSync = () => BackgroundTask.unregisterTaskAsync(TASK);
