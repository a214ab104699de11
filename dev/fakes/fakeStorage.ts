import type { KeyValueStorage, TokenStorage } from '../../src/services/DeviceServices';

/** The preview passes `localStorage`, so that a reload acts as a restart. */
export interface SynchronousStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export const keychainKey = 'keychain';

export function createMemoryStorage(): SynchronousStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}

export function createFakeKeyValueStorage(storage: SynchronousStorage): KeyValueStorage {
  return {
    getItem: async key => storage.getItem(key),
    setItem: async (key, value) => storage.setItem(key, value),
    removeItem: async key => storage.removeItem(key),
  };
}

export function createFakeTokenStorage(storage: SynchronousStorage): TokenStorage {
  return {
    loadSecret: async () => storage.getItem(keychainKey),
    saveSecret: async secret => storage.setItem(keychainKey, secret),
    clearSecret: async () => storage.removeItem(keychainKey),
  };
}
