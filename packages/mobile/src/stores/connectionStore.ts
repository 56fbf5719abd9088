// Whether the backend answers, and how far its clock is from the phone's.

import type { KeyValueStorage } from '../platform/types';
import { createPersistedStore } from './persistedStore';

/** Smaller differences are network latency, and would make countdowns jump. */
const CLOCK_TOLERANCE_MS = 1000;

export interface ConnectionState {
  isOnline: boolean;
  serverTimeOffsetMs: number;
  /** Records an answer of the backend; `serverTime` is an ISO 8601 string. */
  reportServerTime(serverTime: string): void;
  reportUnreachable(): void;
  /** The backend's current time in epoch milliseconds. */
  getServerTime(): number;
}

export function createConnectionStore(storage: KeyValueStorage) {
  return createPersistedStore<ConnectionState>(
    {
      storage,
      key: 'connection',
      selectPersisted: ({ serverTimeOffsetMs }) => ({ serverTimeOffsetMs }),
    },
    (set, get) => ({
      isOnline: true,
      serverTimeOffsetMs: 0,
      reportServerTime(serverTime) {
        const offsetMs = Date.parse(serverTime) - Date.now();
        if (
          Math.abs(offsetMs - get().serverTimeOffsetMs) > CLOCK_TOLERANCE_MS
        ) {
          set({ serverTimeOffsetMs: offsetMs });
        }
        if (!get().isOnline) {
          set({ isOnline: true });
        }
      },
      reportUnreachable: () => set({ isOnline: false }),
      getServerTime: () => Date.now() + get().serverTimeOffsetMs,
    })
  );
}
