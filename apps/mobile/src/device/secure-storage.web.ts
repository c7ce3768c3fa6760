import type { SecureStorage } from '../data/device-memory';

/** A browser has no keychain. Its storage is closed to other origins. */
export const secureStorage: SecureStorage = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
};
