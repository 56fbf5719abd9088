// Tests the secure storage adapter against the library's native behaviour.

import EncryptedStorage from 'react-native-encrypted-storage';

import { secureStorage } from './secureStorage';

jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  removeItem: jest.fn(),
}));

function createKeychainError(code) {
  return Object.assign(new Error('RNEncryptedStorageError'), { code });
}

test('reads an absent key as null', async () => {
  EncryptedStorage.getItem.mockResolvedValue(undefined);
  expect(await secureStorage.getItem('token')).toBeNull();
});

test('accepts the removal of a key that the keychain does not have', async () => {
  EncryptedStorage.removeItem.mockRejectedValue(createKeychainError('-25300'));
  await expect(secureStorage.removeItem('token')).resolves.toBeUndefined();
});

test('rejects when the keychain cannot remove a key', async () => {
  EncryptedStorage.removeItem.mockRejectedValue(createKeychainError('-25308'));
  await expect(secureStorage.removeItem('token')).rejects.toThrow();
});

test('rejects when a value cannot be encrypted', async () => {
  EncryptedStorage.setItem.mockRejectedValue(new Error('Not initialized'));
  await expect(secureStorage.setItem('token', 'secret')).rejects.toThrow();
});
