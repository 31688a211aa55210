import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../KeyValueStorage';

export function createDeviceStorage(): KeyValueStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    multiSet: (entries) => AsyncStorage.multiSet(entries),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys),
    getAllKeys: () => AsyncStorage.getAllKeys(),
  };
}
