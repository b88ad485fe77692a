import { isPending, type QueueEntry } from './mutationQueue';
import { applyMutation, describeMutation, findDependencyIds, type MemberIdentity } from '../domain/mutations';
import { RecordDraft } from '../domain/recordDraft';
import type { RecordView } from '../domain/recordMaps';
import type { Mutation, MutationInput } from '../types/api';

type EntryOptions = {
  view: RecordView;
  queue: readonly QueueEntry[];
  identity: MemberIdentity;
  now: number;
  generateId(): string;
};

export function listPendingMutations(queue: readonly QueueEntry[]): Mutation[] {
  return queue.filter(isPending).map((entry) => entry.mutation);
}

export function overlayPendingMutations(
  serverView: RecordView,
  queue: readonly QueueEntry[],
  identity: MemberIdentity,
): RecordView {
  const draft = new RecordDraft(serverView);
  for (const mutation of listPendingMutations(queue)) applyMutation(draft, mutation, identity);
  return draft.view;
}

/** Builds the queue entries of `inputs`, and the view with them applied. Each sees the effects of those before it. */
export function buildQueueEntries(
  inputs: MutationInput[],
  { view, queue, identity, now, generateId }: EntryOptions,
): { entries: QueueEntry[]; view: RecordView } {
  const draft = new RecordDraft(view);
  const pendingMutations = listPendingMutations(queue);
  // Starting from the clock orders entries that two tabs add before they hear from each other.
  const firstPosition = Math.max(now, (queue.at(-1)?.position ?? 0) + 1);

  const entries = inputs.map((input, index) => {
    const mutation: Mutation = {
      // The round trip drops undefined fields, so the entry is the same before and after a restart.
      ...(JSON.parse(JSON.stringify(input)) as MutationInput),
      id: generateId(),
      occurredAt: new Date(now).toISOString(),
      dependsOn: findDependencyIds(input, pendingMutations),
    };
    const description = describeMutation(mutation, draft);
    applyMutation(draft, mutation, identity);
    pendingMutations.push(mutation);
    return { mutation, position: firstPosition + index, description, error: null };
  });
  return { entries, view: draft.view };
}
