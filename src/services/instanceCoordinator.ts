import type { InstanceCoordinator } from './appServices';

/** A phone runs one instance, so locks are promise chains and there are no peers. */
export function createInstanceCoordinator(): InstanceCoordinator {
  const lastTasks = new Map<string, Promise<unknown>>();
  return {
    runExclusive(lockName, task) {
      const result = (lastTasks.get(lockName) ?? Promise.resolve()).then(task, task);
      lastTasks.set(lockName, result);
      return result;
    },
    notifyPeers: () => {},
    subscribe: () => () => {},
  };
}
