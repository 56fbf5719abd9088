// Who is using the app. The token itself is stored in secure storage only.

import type { KeyValueStorage } from '../platform/types';
import { createPersistedStore } from './persistedStore';

export interface SessionState {
  status: 'signedOut' | 'guest' | 'signedIn' | 'expired';
  /** Owner of the stored personal data; kept when a session expires. */
  userId: string | null;
  token: string | null;
  /** False until secure storage has been read at launch. */
  isRestored: boolean;
  continueAsGuest(): void;
}

export function createSessionStore(storage: KeyValueStorage) {
  return createPersistedStore<SessionState>(
    {
      storage,
      key: 'session',
      selectPersisted: ({ status, userId }) => ({ status, userId }),
    },
    set => ({
      status: 'signedOut',
      userId: null,
      token: null,
      isRestored: false,
      continueAsGuest: () => set({ status: 'guest' }),
    })
  );
}
