import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_STORAGE_VALUE_BYTES } from '../../constants/device';
import type { StorageService } from '../types';

export function createDeviceStorage(): StorageService {
  return {
    getItem: (key) => AsyncStorage.getItem(key),

    async setItem(key, value) {
      const byteCount = new TextEncoder().encode(value).length;
      if (byteCount > MAX_STORAGE_VALUE_BYTES) {
        throw new RangeError(
          `The value for key "${key}" is ${byteCount} bytes; the limit is ${MAX_STORAGE_VALUE_BYTES}.`,
        );
      }
      await AsyncStorage.setItem(key, value);
    },

    removeItem: (key) => AsyncStorage.removeItem(key),
    getAllKeys: () => AsyncStorage.getAllKeys(),
  };
}
