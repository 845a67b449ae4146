import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_STORAGE_VALUE_BYTES } from '../../constants/device';
import { createDeviceStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createDeviceStorage();

beforeEach(() => AsyncStorage.clear());

test('reads back a value of the maximum size', async () => {
  await storage.setItem('key', 'a'.repeat(MAX_STORAGE_VALUE_BYTES));

  expect(await storage.getItem('key')).toHaveLength(MAX_STORAGE_VALUE_BYTES);
});

test('refuses a value over the limit in UTF-8 bytes and keeps the previous value', async () => {
  await storage.setItem('key', 'previous');
  const oversizedValue = 'é'.repeat(MAX_STORAGE_VALUE_BYTES / 2 + 1);

  await expect(storage.setItem('key', oversizedValue)).rejects.toThrow(RangeError);
  expect(await storage.getItem('key')).toBe('previous');
});

test('rejects when the native write fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await expect(storage.setItem('key', 'value')).rejects.toThrow('Disk full');
});

test('lists only the keys that were not removed', async () => {
  await storage.setItem('first', '1');
  await storage.setItem('second', '2');
  await storage.removeItem('first');

  expect(await storage.getAllKeys()).toEqual(['second']);
});
