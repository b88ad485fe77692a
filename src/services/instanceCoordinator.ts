import type { InstanceCoordinator } from './appServices';
import { Mutex } from '../utils/mutex';

/** A phone runs one instance, so locks are in memory and there are no peers. */
export function createInstanceCoordinator(): InstanceCoordinator {
  const mutexes: Record<string, Mutex> = {};
  return {
    runExclusive: (lockName, task) => (mutexes[lockName] ??= new Mutex()).runExclusive(task),
    notifyPeers: () => {},
    subscribe: () => () => {},
  };
}
