// Key-value storage in a Realm database.

import Realm from 'realm';

import type { KeyValueStorage } from '../platform/types';

interface StoredItem {
  key: string;
  value: string;
}

const ITEM_TYPE = 'StoredItem';

export const realmConfig: Realm.Configuration = {
  path: 'ortolo.realm',
  schema: [
    {
      name: ITEM_TYPE,
      primaryKey: 'key',
      properties: { key: 'string', value: 'string' },
    },
  ],
  // Covers `schema` only; each value carries its own format version.
  schemaVersion: 1,
  excludeFromIcloudBackup: true,
};

export function createRealmStorage(realm: Realm): KeyValueStorage {
  function findItem(key: string) {
    return realm.objectForPrimaryKey<StoredItem>(ITEM_TYPE, key);
  }

  return {
    getItem: key => findItem(key)?.value ?? null,
    setItem(key, value) {
      // Stores save on every state change, and each commit waits for the disk.
      if (findItem(key)?.value !== value) {
        realm.write(() =>
          realm.create(ITEM_TYPE, { key, value }, Realm.UpdateMode.Modified)
        );
      }
    },
    removeItem(key) {
      const item = findItem(key);
      if (item) {
        realm.write(() => realm.delete(item));
      }
    },
  };
}
