// Stand-ins for the key-value storage and the keychain.

import type { KeyValueStorage, SecureStorage } from '../../src/platform/types';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  getItem = (key: string) => this.items.get(key) ?? null;

  setItem = (key: string, value: string) => {
    this.items.set(key, value);
  };

  removeItem = (key: string) => {
    this.items.delete(key);
  };
}

/** Keeps its values, unencrypted, in `storage`. */
export class FakeSecureStorage implements SecureStorage {
  constructor(readonly storage: KeyValueStorage = new FakeStorage()) {}

  getItem = async (key: string) => this.storage.getItem(key);

  setItem = async (key: string, value: string) =>
    this.storage.setItem(key, value);

  removeItem = async (key: string) => this.storage.removeItem(key);
}
