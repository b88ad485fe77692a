import { createStore, delMany, getMany, promisifyRequest } from 'idb-keyval';

import { StorageWriteError, type KeyValueStorage } from './keyValueStorage';

const store = createStore('tappet', 'values');

export const deviceStorage: KeyValueStorage = {
  async getItems(keys) {
    const values = await getMany<string | undefined>(keys, store);
    return values.map((value) => value ?? null);
  },
  async setItems(entries) {
    try {
      await store('readwrite', (objectStore) => {
        for (const [key, value] of entries) objectStore.put(value, key);
        // Without this call, the commit waits for the result of each put to reach the page.
        objectStore.transaction.commit();
        return promisifyRequest(objectStore.transaction);
      });
    } catch (error) {
      throw new StorageWriteError(error);
    }
  },
  removeItems: (keys) => delMany(keys, store),
  async listKeys(prefix) {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    const keys = await store('readonly', (objectStore) => promisifyRequest(objectStore.getAllKeys(range)));
    return keys.map(String);
  },
};
