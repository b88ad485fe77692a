import { randomUUID } from 'node:crypto';

import { MANAGER } from './organisation';
import { createInstanceCoordinator } from '../../src/services/instanceCoordinator';
import { Replica, type ReplicaOptions } from '../../src/store/replica';

export async function openReplica(
  options: Partial<ReplicaOptions> & Pick<ReplicaOptions, 'memberStorage'>,
): Promise<Replica> {
  const replica = new Replica({
    identity: MANAGER,
    coordinator: createInstanceCoordinator(),
    generateId: randomUUID,
    getCurrentTime: Date.now,
    ...options,
  });
  await replica.openStorage();
  return replica;
}
