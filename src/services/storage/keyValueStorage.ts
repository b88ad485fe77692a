export type StorageEntry = [key: string, value: string];

export type KeyValueStorage = {
  getItems(keys: string[]): Promise<(string | null)[]>;
  /** Rejects with a StorageWriteError when the entries could not be stored. */
  setItems(entries: StorageEntry[]): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
};

export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super(`Writing to device storage failed: ${String(cause)}`, { cause });
    this.name = 'StorageWriteError';
  }
}

export async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  const [value] = await readJsonItems<Value>(storage, [key]);
  return value ?? null;
}

/** Reads the values of those keys that exist. */
export async function readJsonItems<Value>(storage: KeyValueStorage, keys: string[]): Promise<Value[]> {
  if (keys.length === 0) return [];
  const values = await storage.getItems(keys);
  return values.filter((value) => value !== null).map((value) => JSON.parse(value) as Value);
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItems([[key, JSON.stringify(value)]]);
}

/** Creates a view of the keys of `storage` that start with `namespace`. */
export function createNamespacedStorage(storage: KeyValueStorage, namespace: string): KeyValueStorage {
  const qualifyKey = (key: string): string => namespace + key;
  return {
    getItems: (keys) => storage.getItems(keys.map(qualifyKey)),
    setItems: (entries) => storage.setItems(entries.map(([key, value]) => [qualifyKey(key), value])),
    removeItems: (keys) => storage.removeItems(keys.map(qualifyKey)),
    listKeys: async (prefix) =>
      (await storage.listKeys(qualifyKey(prefix))).map((key) => key.slice(namespace.length)),
  };
}
