import { createStore } from 'zustand';

import type { RunDraft } from '../domain/inspections/runDraft';
import {
  createNamespacedStorage,
  readJsonItems,
  writeJson,
  type KeyValueStorage,
} from '../services/storage/keyValueStorage';

export type DraftsByKey = Partial<Record<string, RunDraft>>;
type StoredDraft = { key: string; draft: RunDraft };

/** One member's unfinished inspection runs. A change shows at once, because it follows each keystroke. */
export class InspectionDrafts {
  readonly store = createStore<DraftsByKey>(() => ({}));
  private readonly storage: KeyValueStorage;

  constructor(memberStorage: KeyValueStorage) {
    this.storage = createNamespacedStorage(memberStorage, 'inspectionDrafts/');
  }

  async readStorage(): Promise<DraftsByKey> {
    const entries = await readJsonItems<StoredDraft>(this.storage, await this.storage.listKeys(''));
    const draftsByKey = Object.fromEntries(entries.map(({ key, draft }) => [key, draft]));
    // A change made during the read is newer than the stored value.
    this.store.setState((current) => ({ ...draftsByKey, ...current }));
    return this.store.getState();
  }

  saveDraft(key: string, draft: RunDraft): Promise<void> {
    this.store.setState({ [key]: draft });
    return writeJson(this.storage, key, { key, draft } satisfies StoredDraft);
  }

  removeDraft(key: string): Promise<void> {
    this.store.setState({ [key]: undefined });
    return this.storage.removeItems([key]);
  }
}

const instancesByStorage = new WeakMap<KeyValueStorage, InspectionDrafts>();

export function getInspectionDrafts(memberStorage: KeyValueStorage): InspectionDrafts {
  const drafts = instancesByStorage.get(memberStorage) ?? new InspectionDrafts(memberStorage);
  instancesByStorage.set(memberStorage, drafts);
  return drafts;
}
