import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceStorage } from './deviceStorage';

// The odd prefix puts a surrogate pair across the first part boundary.
const LONG_VALUE = `x${'\u{1F527}'.repeat(400_000)}`;

beforeEach(async () => {
  await AsyncStorage.clear();
  await deviceStorage.setItems([['chunk', LONG_VALUE]]);
});

async function listStoredValues() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value ?? '');
}

it('reads a long value back unchanged', async () => {
  expect(await deviceStorage.getItems(['chunk', 'missing'])).toEqual([LONG_VALUE, null]);
});

it('keeps every stored part under 1 MB', async () => {
  expect(Math.max(...(await listStoredValues()).map((value) => Buffer.byteLength(value)))).toBeLessThan(
    1_000_000,
  );
});

it('splits no surrogate pair', async () => {
  expect((await listStoredValues()).map((value) => value.isWellFormed())).toEqual([true, true, true]);
});

it('lists a split value once', async () => {
  expect(await deviceStorage.listKeys('')).toEqual(['chunk']);
});

it('removes every part of a value', async () => {
  await deviceStorage.removeItems(['chunk']);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
