import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createDeviceStorage();

beforeEach(() => AsyncStorage.clear());

test('reads back a written value', async () => {
  await storage.setItem('key', 'value');

  expect(await storage.getItem('key')).toBe('value');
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
