// Tests the key-value storage on a stand-in for Realm.

import { FakeRealm } from '../../test/support/FakeRealm';
import { createRealmStorage } from './realmStorage';

jest.mock('realm', () => ({ UpdateMode: { Modified: 'modified' } }));

let realm, storage;

beforeEach(() => {
  realm = new FakeRealm();
  storage = createRealmStorage(realm);
});

test('reads an absent key as null', () => {
  expect(storage.getItem('settings')).toBeNull();
});

test('reads the latest value of a key', () => {
  storage.setItem('settings', 'first');
  storage.setItem('settings', 'second');
  expect(storage.getItem('settings')).toBe('second');
});

test('does not commit an unchanged value', () => {
  storage.setItem('location', 'granted');
  storage.setItem('location', 'granted');
  expect(realm.commitCount).toBe(1);
});

test('removes a key', () => {
  storage.setItem('settings', 'value');
  storage.removeItem('settings');
  expect(storage.getItem('settings')).toBeNull();
});

test('accepts the removal of an absent key', () => {
  expect(() => storage.removeItem('settings')).not.toThrow();
});
