import * as SecureStore from 'expo-secure-store';
import type { StorageGateway } from '../gateways/storage.gateway';

// With the default accessibility, an app that wakes on a locked phone reads as signed out.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureStorageAdapter: StorageGateway = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
