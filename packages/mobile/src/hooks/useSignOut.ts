// Signs the rider out, with or without a connection.

import { endSession } from '../app/session';
import { deleteSession } from '../services/auth';
import { useAppContext } from './useAppContext';

export function useSignOut(): () => Promise<void> {
  const context = useAppContext();
  return async function signOut() {
    // The request reads the token as it starts, and is not awaited: if it
    // fails, the server's session expires unused.
    deleteSession(context.api).catch(() => undefined);
    await endSession(context);
  };
}
