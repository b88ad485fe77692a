import type { Mutation, MutationInput } from '../types/api';
import { assetMutations } from './assets/assetMutations';
import { inspectionMutations } from './inspections/inspectionMutations';
import { inventoryMutations } from './inventory/inventoryMutations';
import { meterMutations } from './meters/meterMutations';
import type { MutationDefinition, MutationDefinitions, RecordReference } from './mutationDefinition';
import { notificationMutations } from './notifications/notificationMutations';
import type { RecordDraft } from './recordDraft';
import { workOrderMutations } from './workOrders/workOrderMutations';

export type MemberIdentity = { userId: string; orgId: string };

const DEFINITIONS: MutationDefinitions = {
  ...workOrderMutations,
  ...assetMutations,
  ...inventoryMutations,
  ...inspectionMutations,
  ...meterMutations,
  ...notificationMutations,
};

function getDefinition({ type }: MutationInput): MutationDefinition<unknown> {
  return DEFINITIONS[type];
}

export function applyMutation(
  draft: RecordDraft,
  mutation: Mutation,
  { userId, orgId }: MemberIdentity,
): void {
  const context = { mutationId: mutation.id, occurredAt: mutation.occurredAt, userId, orgId };
  getDefinition(mutation).applyEffect(draft, mutation.payload, context);
}

export function describeMutation(mutation: MutationInput, draft: RecordDraft): string {
  return getDefinition(mutation).describeChange(mutation.payload, draft);
}

export function getMutationTarget(mutation: MutationInput): RecordReference {
  return getDefinition(mutation).getTarget(mutation.payload);
}

/** Returns the ids of those `pendingMutations` whose rejection must also reject `mutation`. */
export function findDependencyIds(mutation: MutationInput, pendingMutations: Mutation[]): string[] {
  const payloadJson = JSON.stringify(mutation.payload);
  const targetId = getMutationTarget(mutation).id;
  const typePrefixes = getDefinition(mutation).dependencyTypePrefixes ?? [];

  function isDependency(earlier: Mutation): boolean {
    const createdIds = getDefinition(earlier).getCreatedIds?.(earlier.payload) ?? [];
    if (createdIds.some((id) => payloadJson.includes(id))) return true;
    return (
      getMutationTarget(earlier).id === targetId &&
      typePrefixes.some((prefix) => earlier.type.startsWith(prefix))
    );
  }

  return pendingMutations.filter(isDependency).map(({ id }) => id);
}
