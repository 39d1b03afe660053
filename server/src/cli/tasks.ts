// The tasks that commands can ask for, by name.
import type { Task, TaskContext } from './task';

const tasks = {
  moderator: async () => (await import('../people/moderatorRole')).setModerator,
  places: async () => (await import('./placesCommand')).placesTask,
  backup: async () => (await import('./backupCommand')).backupTask,
};

export type TaskName = keyof typeof tasks;
export type TaskNamed<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;

export async function performTask(context: TaskContext, name: TaskName, args: unknown) {
  const task = (await tasks[name]()) as Task<unknown, unknown>;
  return task(context, args);
}
