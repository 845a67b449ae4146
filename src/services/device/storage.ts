import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageService } from '../types';

export function createDeviceStorage(): StorageService {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
    getAllKeys: () => AsyncStorage.getAllKeys(),
  };
}
