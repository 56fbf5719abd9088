// Secure storage in the iOS keychain and Android's encrypted preferences.

import EncryptedStorage from 'react-native-encrypted-storage';

import type { SecureStorage } from '../platform/types';

/** `errSecItemNotFound`, with which iOS rejects the removal of an absent key. */
const ITEM_NOT_FOUND_CODE = '-25300';

export const secureStorage: SecureStorage = {
  // iOS resolves with `undefined` for an absent key.
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
  setItem: (key, value) => EncryptedStorage.setItem(key, value),
  async removeItem(key) {
    try {
      await EncryptedStorage.removeItem(key);
    } catch (error) {
      if (!isItemNotFound(error)) {
        throw error;
      }
    }
  },
};

function isItemNotFound(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === ITEM_NOT_FOUND_CODE
  );
}
