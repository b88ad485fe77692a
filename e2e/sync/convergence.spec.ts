import { assert, asyncProperty } from 'fast-check';

import { buildCreation, runStep, sortByNumber, stepsArbitrary, type Step } from './scenario';
import { SimulatedDevice } from './simulatedDevice';
import { getMutationTarget } from '../../src/domain/mutations';
import { deriveRetryId, isConflict } from '../../src/store/mutationQueue';
import type { WorkOrder } from '../../src/types/api';
import { DAY_MS } from '../../src/utils/duration';
import { expect, test } from '../support/fixtures';
import { createPlant } from '../support/memberApi';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 10);

/** Lists `mutationId` and the ids of its first `retryCount` retries. */
function listAttemptIds(mutationId: string, retryCount: number): string[] {
  return retryCount === 0
    ? [mutationId]
    : [mutationId, ...listAttemptIds(deriveRetryId(mutationId), retryCount - 1)];
}

/** An applied mutation leaves an activity entry with its id, unless its work order was deleted on purpose. */
function expectOneOutcomePerSave(devices: SimulatedDevice[], workOrders: WorkOrder[], retryCount: number) {
  const savedMutations = devices.flatMap((device) => device.savedMutations);
  const conflictIds = devices.flatMap((device) =>
    device.replica.store
      .getState()
      .queue.filter(isConflict)
      .map(({ mutation }) => mutation.id),
  );
  const outcomeIds = [...conflictIds, ...workOrders.flatMap(({ activity }) => activity.map(({ id }) => id))];
  const deletedIds = savedMutations
    .filter(({ type }) => type === 'work_order.delete')
    .map((mutation) => getMutationTarget(mutation).id)
    .filter((id) => !workOrders.some((workOrder) => workOrder.id === id));

  for (const mutation of savedMutations.filter(
    (saved) => !deletedIds.includes(getMutationTarget(saved).id),
  )) {
    const attemptIds = listAttemptIds(mutation.id, retryCount);
    expect(
      outcomeIds.filter((id) => attemptIds.includes(id)),
      `outcomes of ${mutation.type}`,
    ).toHaveLength(1);
  }
}

async function runScenario(serverUrl: string, steps: Step[]) {
  const { siteId, manager, operator } = await createPlant(serverUrl);
  const secondManager = await manager.addMember('Marta', { role: 'manager', siteIds: [siteId] });
  const devices = [
    new SimulatedDevice(manager, 0),
    new SimulatedDevice(secondManager, DAY_MS),
    new SimulatedDevice(operator, -DAY_MS),
  ];
  await manager.applyMutations(buildCreation(siteId), buildCreation(siteId));
  for (const device of devices) {
    await device.restartApp();
    await device.syncChanges();
  }

  for (const step of steps) {
    const device = devices[step.deviceIndex] as SimulatedDevice;
    await device.runWithWriteLimit(step.writeLimit, () => runStep(device, step, siteId));
  }
  for (const device of [...devices, ...devices]) await device.syncChanges();

  const serverWorkOrders = sortByNumber(await manager.listRecords('workOrders'));
  for (const device of devices) {
    expect(sortByNumber(await device.listRecords('workOrders')), 'in memory').toEqual(serverWorkOrders);
    await device.restartApp();
    expect(sortByNumber(await device.listRecords('workOrders')), 'in storage').toEqual(serverWorkOrders);
  }
  expectOneOutcomePerSave(devices, serverWorkOrders, steps.filter(({ action }) => action === 'retry').length);
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
  test(`three faulty devices converge and lose no save, seed ${seed}`, async ({ baseURL }) => {
    await assert(
      asyncProperty(stepsArbitrary, (steps) => runScenario(String(baseURL), steps)),
      { seed, numRuns: 1, unbiased: true, endOnFailure: true },
    );
  });
}
