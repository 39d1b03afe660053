// A job that the system runs now and then, and for each push, also while the app is closed.
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { config } from '@/config';

const TASKS = { timer: 'nearby.sync', push: 'nearby.push' };

type Cause = keyof typeof TASKS;

/** Android's shortest period. Both systems may wait much longer. */
const EVERY_MIN = 15;

/** Call it as the bundle loads: a launch for the task draws no screen. */
export function defineBackgroundSync(job: (cause: Cause) => Promise<void>) {
  const define = (cause: Cause, success: number, failure: number) =>
    TaskManager.defineTask(TASKS[cause], () =>
      job(cause).then(
        () => success,
        () => failure,
      ),
    );
  const { BackgroundTaskResult: Timed } = BackgroundTask;
  const { BackgroundNotificationTaskResult: Pushed } = Notifications;
  define('timer', Timed.Success, Timed.Failed);
  define('push', Pushed.NewData, Pushed.Failed);
}

export const startBackgroundSync = () =>
  Promise.all([
    BackgroundTask.registerTaskAsync(TASKS.timer, { minimumInterval: EVERY_MIN }),
    config.remotePush && Notifications.registerTaskAsync(TASKS.push),
  ]);

export const stopBackgroundSync = () =>
  Promise.all([
    BackgroundTask.unregisterTaskAsync(TASKS.timer),
    config.remotePush && Notifications.unregisterTaskAsync(TASKS.push),
  ]);
