import { array, constantFrom, nat, record, type Arbitrary } from 'fast-check';
import { randomUUID } from 'node:crypto';

import type { NetworkFault, SimulatedDevice } from './simulatedDevice';
import { listMutationIds } from '../../src/store/conflictGroups';
import type { MutationInput, WorkOrder } from '../../src/types/api';

type EditBuilder = (workOrder: WorkOrder, variant: number) => MutationInput;

const EDIT_BUILDERS = {
  rename: ({ id }, variant) => ({
    type: 'work_order.update',
    payload: { id, fields: { title: `Title ${variant}` } },
  }),
  prioritise: ({ id }, variant) => ({
    type: 'work_order.update',
    payload: { id, fields: { priority: variant % 2 ? 'high' : 'low' } },
  }),
  toggle({ id: workOrderId, checklist }, variant) {
    const item = checklist[variant % checklist.length];
    return {
      type: 'checklist_item.set_done',
      payload: { workOrderId, id: String(item?.id), done: !item?.done },
    };
  },
  addItem: ({ id }) => ({
    type: 'checklist_item.add',
    payload: { workOrderId: id, id: randomUUID(), text: 'Added' },
  }),
  advance({ id, status }, variant) {
    if (status === 'done') return { type: 'work_order.reopen', payload: { id } };
    if (status !== 'in_progress') return { type: 'work_order.start', payload: { id } };
    if (variant % 3 === 0) return { type: 'work_order.pause', payload: { id } };
    return { type: 'work_order.complete', payload: { id, signature: { signerName: 'Signer' } } };
  },
  cancel: ({ id }) => ({ type: 'work_order.cancel', payload: { id } }),
  delete: ({ id }) => ({ type: 'work_order.delete', payload: { id } }),
} satisfies Record<string, EditBuilder>;

type Action = keyof typeof EDIT_BUILDERS | 'create' | 'sync' | 'retry' | 'restart';

const ACTION_WEIGHTS: Record<Action, number> = {
  create: 2,
  rename: 2,
  prioritise: 1,
  toggle: 4,
  addItem: 1,
  advance: 7,
  cancel: 1,
  delete: 1,
  sync: 10,
  retry: 2,
  restart: 1,
};

export type Step = {
  deviceIndex: number;
  action: Action;
  variant: number;
  fault: NetworkFault;
  writeLimit: number;
};

export const stepsArbitrary: Arbitrary<Step[]> = array(
  record({
    deviceIndex: nat(2),
    action: constantFrom(
      ...Object.entries(ACTION_WEIGHTS).flatMap(([action, weight]) =>
        Array<Action>(weight).fill(action as Action),
      ),
    ),
    variant: nat(99),
    fault: constantFrom<NetworkFault>('none', 'none', 'none', 'lost request', 'lost response'),
    writeLimit: constantFrom(...Array<number>(6).fill(Infinity), 0, 1, 2, 3, 4, 5),
  }),
  { minLength: 20, maxLength: 50 },
);

export function sortByNumber(workOrders: WorkOrder[]): WorkOrder[] {
  return workOrders.sort((left, right) => left.number - right.number);
}

export function buildCreation(siteId: string): MutationInput {
  const checklist = ['First', 'Second'].map((text) => ({ id: randomUUID(), text }));
  return { type: 'work_order.create', payload: { id: randomUUID(), siteId, title: 'Created', checklist } };
}

export async function runStep(
  device: SimulatedDevice,
  { action, variant, fault }: Step,
  siteId: string,
): Promise<void> {
  if (action === 'sync') return device.syncChanges(fault);
  if (action === 'restart') return device.restartApp();
  if (action === 'retry')
    return device.replica.retryConflicts(listMutationIds(device.replica.store.getState().queue));
  const workOrders = sortByNumber(await device.listRecords('workOrders'));
  const workOrder = workOrders[variant % workOrders.length];
  await device.saveMutation(
    action === 'create' || !workOrder ? buildCreation(siteId) : EDIT_BUILDERS[action](workOrder, variant),
  );
}
