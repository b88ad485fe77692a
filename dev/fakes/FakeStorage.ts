import {
  StorageWriteError,
  type KeyValueStorage,
  type StorageEntry,
} from '../../src/services/storage/keyValueStorage';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isFull = false;

  async getItems(keys: string[]): Promise<(string | null)[]> {
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async setItems(entries: StorageEntry[]): Promise<void> {
    if (this.isFull) throw new StorageWriteError('quota exceeded');
    for (const [key, value] of entries) this.values.set(key, value);
  }

  async removeItems(keys: string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
  }

  async listKeys(prefix: string): Promise<string[]> {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }
}
