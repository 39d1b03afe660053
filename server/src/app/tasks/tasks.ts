// The tasks that commands can ask for, by name.
import type { Context } from '../../model/context';
import type { Task, TaskContext } from '../../platform/task';

const tasks = {
  moderator: async () => (await import('../../features/people/moderatorRole')).setModerator,
  addReviewer: async () => (await import('../../features/auth/reviewerAccess')).addReviewer,
  removeReviewer: async () => (await import('../../features/auth/reviewerAccess')).removeReviewer,
  deleteAccount: async () => (await import('../../features/safety/deleteAccount')).deleteOnRequest,
  places: async () => (await import('../../features/places/importTask')).importExtract,
  backup: async () => (await import('../../platform/db/snapshot')).takeSnapshot,
};

export type TaskName = keyof typeof tasks;
export type TaskNamed<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;

export async function performTask(context: Context & TaskContext, name: TaskName, args: unknown) {
  const task = (await tasks[name]()) as Task<unknown, unknown>;
  return task(context, args);
}
