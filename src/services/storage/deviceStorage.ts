import AsyncStorage from '@react-native-async-storage/async-storage';

import { StorageWriteError, type KeyValueStorage, type StorageEntry } from './keyValueStorage';

// Android cannot read a row larger than its 2 MB cursor window, so a long value is split into parts.
// The key holds "<part count>:<first part>", and "<key>#<index>" holds each further part.
const MAX_PART_LENGTH = 300_000;
const PART_SEPARATOR = '#';

export const deviceStorage: KeyValueStorage = {
  async getItems(keys) {
    const values = new Map(await AsyncStorage.multiGet(keys));
    return Promise.all(keys.map((key) => joinParts(key, values.get(key) ?? null)));
  },
  async setItems(entries) {
    try {
      await AsyncStorage.multiSet(entries.flatMap(splitIntoParts));
    } catch (error) {
      throw new StorageWriteError(error);
    }
  },
  async removeItems(keys) {
    const removedKeys = new Set(keys);
    const storedKeys = await AsyncStorage.getAllKeys();
    const matchingKeys = storedKeys.filter((key) => removedKeys.has(key.split(PART_SEPARATOR)[0] ?? key));
    if (matchingKeys.length > 0) await AsyncStorage.multiRemove(matchingKeys);
  },
  async listKeys(prefix) {
    const storedKeys = await AsyncStorage.getAllKeys();
    return storedKeys.filter((key) => key.startsWith(prefix) && !key.includes(PART_SEPARATOR));
  },
};

function splitIntoParts([key, value]: StorageEntry): StorageEntry[] {
  const parts: string[] = [];
  let start = 0;
  while (start < value.length) {
    const endsInsideSurrogatePair = (value.codePointAt(start + MAX_PART_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + MAX_PART_LENGTH - (endsInsideSurrogatePair ? 1 : 0);
    parts.push(value.slice(start, end));
    start = end;
  }
  const [firstPart = '', ...otherParts] = parts;
  const otherEntries = otherParts.map((part, index): StorageEntry => [key + PART_SEPARATOR + index, part]);
  return [...otherEntries, [key, `${otherParts.length + 1}:${firstPart}`]];
}

async function joinParts(key: string, storedValue: string | null): Promise<string | null> {
  if (storedValue === null) return null;
  const partCount = Number.parseInt(storedValue, 10);
  const firstPart = storedValue.slice(storedValue.indexOf(':') + 1);
  if (partCount === 1) return firstPart;
  const partKeys = Array.from({ length: partCount - 1 }, (_, index) => key + PART_SEPARATOR + index);
  const otherParts = new Map(await AsyncStorage.multiGet(partKeys));
  return firstPart + partKeys.map((partKey) => otherParts.get(partKey)).join('');
}
