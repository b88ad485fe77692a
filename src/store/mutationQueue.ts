import { v5 as deriveUuid } from 'uuid';

import { readJsonItems, type KeyValueStorage } from '../services/storage/keyValueStorage';
import type { ErrorBody, Mutation } from '../types/api';

export type QueueEntry = {
  mutation: Mutation;
  /** Entries are sent in ascending order of position. */
  position: number;
  /** The change in the user's words, kept here because its record can disappear. */
  description: string;
  /** The server's reason for rejecting the mutation, or null while it is pending. */
  error: ErrorBody | null;
};

export type Conflict = QueueEntry & { error: ErrorBody };

const RETRY_ID_NAMESPACE = '5b0c1a0e-6f55-4c0b-9d0f-7a3f1f6f2c11';

export function isConflict(entry: QueueEntry): entry is Conflict {
  return entry.error !== null;
}

export function isPending(entry: QueueEntry): boolean {
  return entry.error === null;
}

/** The same rejected id always gives the same retry id, so a repeated retry is a replay. */
export function deriveRetryId(rejectedId: string): string {
  return deriveUuid(rejectedId, RETRY_ID_NAMESPACE);
}

/** Pending mutations and conflicts, one storage key each. Callers must not overlap its methods. */
export class MutationQueue {
  entries: readonly QueueEntry[] = [];

  constructor(private readonly storage: KeyValueStorage) {}

  async readEntries(): Promise<void> {
    const storedEntries = await readJsonItems<QueueEntry>(this.storage, await this.storage.listKeys(''));
    sortEntries(storedEntries);
    if (JSON.stringify(storedEntries) !== JSON.stringify(this.entries)) this.entries = storedEntries;
    // Completes a retry that was interrupted between its two writes.
    await this.removeEntries(storedEntries.flatMap(({ mutation }) => mutation.retryOf ?? []));
  }

  async writeEntries(entries: QueueEntry[]): Promise<void> {
    if (entries.length === 0) return;
    await this.storage.setItems(entries.map((entry) => [entry.mutation.id, JSON.stringify(entry)]));
    const writtenIds = new Set(entries.map(({ mutation }) => mutation.id));
    this.entries = sortEntries([
      ...this.entries.filter(({ mutation }) => !writtenIds.has(mutation.id)),
      ...entries,
    ]);
  }

  async removeEntries(mutationIds: string[]): Promise<void> {
    const removedIds = new Set(mutationIds);
    const remainingEntries = this.entries.filter(({ mutation }) => !removedIds.has(mutation.id));
    if (remainingEntries.length === this.entries.length) return;
    await this.storage.removeItems(mutationIds);
    this.entries = remainingEntries;
  }

  /** Turns each rejected entry into a conflict, then removes each applied entry. */
  async storeResults(results: { id: string; error: ErrorBody | null }[]): Promise<void> {
    const errorsById = new Map(results.map(({ id, error }) => [id, error]));
    const conflicts = this.entries
      .map((entry) => ({ ...entry, error: errorsById.get(entry.mutation.id) ?? null }))
      .filter(isConflict);
    await this.writeEntries(conflicts);
    await this.removeEntries(results.filter(({ error }) => error === null).map(({ id }) => id));
  }

  /** Makes the conflicts with `mutationIds` pending again at the end of the queue, under new ids and with their original times. */
  async retryConflicts(mutationIds: string[]): Promise<void> {
    const conflicts = this.entries.filter(
      (entry) => isConflict(entry) && mutationIds.includes(entry.mutation.id),
    );
    const retriedIds = conflicts.map(({ mutation }) => mutation.id);
    const firstPosition = (this.entries.at(-1)?.position ?? 0) + 1;
    const retries = conflicts.map(({ mutation, description }, index) => ({
      mutation: {
        ...mutation,
        id: deriveRetryId(mutation.id),
        retryOf: mutation.id,
        dependsOn: mutation.dependsOn?.filter((id) => retriedIds.includes(id)).map(deriveRetryId),
      },
      position: firstPosition + index,
      description,
      error: null,
    }));
    await this.writeEntries(retries);
    await this.removeEntries(retriedIds);
  }
}

function sortEntries(entries: QueueEntry[]): QueueEntry[] {
  return entries.sort((left, right) => left.position - right.position);
}
