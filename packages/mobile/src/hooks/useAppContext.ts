// Gives hooks and screens the running app's clients and stores.

import { createContext } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { AppContext } from '../app/createAppContext';
import type { Stores } from '../stores/createStores';
import { useRequiredContext } from './useRequiredContext';

export const RunningAppContext = createContext<AppContext | null>(null);
RunningAppContext.displayName = 'RunningAppContext';

export function useAppContext(): AppContext {
  return useRequiredContext(RunningAppContext);
}

type StoreStates = { [Name in keyof Stores]: ExtractState<Stores[Name]> };
type StoresByName = { [Name in keyof Stores]: StoreApi<StoreStates[Name]> };

/** Subscribes to a value of the store called `name`. */
export function useAppStore<Name extends keyof Stores, Value>(
  name: Name,
  selectValue: (state: StoreStates[Name]) => Value
): Value {
  const stores: StoresByName = useAppContext().stores;
  return useStore<StoreApi<StoreStates[Name]>, Value>(
    stores[name],
    selectValue
  );
}

export function useIsSignedIn(): boolean {
  return useAppStore('session', state => state.token !== null);
}

export function useIsOnline(): boolean {
  return useAppStore('connection', state => state.isOnline);
}
