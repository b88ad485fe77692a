import type { Plant } from './memberApi';
import type { PayloadOf } from '../../src/types/api';

type Repair = Pick<PayloadOf<'work_order.complete'>, 'completionNotes' | 'downtimeMinutes'>;

/** Creates and completes a work order for a failure of `assetId`. */
export async function recordRepair(
  { manager, siteId }: Plant,
  assetId: string,
  repair: Repair,
): Promise<void> {
  const id = await manager.createWorkOrder({ siteId, assetId, title: 'Replace seal' });
  await manager.applyMutations(
    { type: 'work_order.start', payload: { id } },
    {
      type: 'work_order.complete',
      payload: { id, signature: { signerName: 'Dana Okafor' }, isFailure: true, ...repair },
    },
  );
}
