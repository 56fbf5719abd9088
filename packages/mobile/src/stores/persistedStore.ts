// Creates zustand stores whose state survives a restart.

import { createStore, type StateCreator, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '../platform/types';

/**
 * Stored with every value. A change to a stored shape needs a higher version
 * and a `migrate` function that reads all earlier ones.
 */
export const STORAGE_FORMAT_VERSION = 1;

interface PersistenceOptions<State> {
  storage: KeyValueStorage;
  key: string;
  /** Picks the fields to store; the default is all of them. */
  selectPersisted?: (state: State) => Partial<State>;
}

export function createPersistedStore<State>(
  { storage, key, selectPersisted = state => state }: PersistenceOptions<State>,
  createState: StateCreator<State, [['zustand/persist', unknown]]>
): StoreApi<State> {
  return createStore<State>()(
    persist(createState, {
      name: key,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      partialize: selectPersisted,
    })
  );
}
