// The system's scheduler of background work, which runs only tasks that are defined and registered.
const mockTasks = {
  defined: new Map<string, () => Promise<number>>(),
  registered: new Set<string>(),
};

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, run: () => Promise<number>) => mockTasks.defined.set(name, run),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name: string) {
    if (!mockTasks.defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
    mockTasks.registered.add(name);
  },
  unregisterTaskAsync: async (name: string) => void mockTasks.registered.delete(name),
}));

export const runTask = (name: string) => mockTasks.defined.get(name)!();

/** Resolves to the outcome of each registered task. */
export const runBackgroundTasks = () =>
  Promise.all(
    [...mockTasks.registered].map(async (name) =>
      (await runTask(name)) === 1 ? 'success' : 'failed',
    ),
  );

export const reset = () => mockTasks.registered.clear();
