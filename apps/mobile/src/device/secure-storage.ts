import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '../data/device-memory';

/** Readable while the phone is locked, for background work, and never restored to another phone. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
};
