// Starts, restores and ends a session, and clears the data that belongs to it.

import type { StoreApi } from 'zustand';

import { PUBLIC_QUERY_ROOTS, queryKeys } from '../services/queryKeys';
import type { Session } from '../services/types';
import type { AppContext } from './createAppContext';

const TOKEN_KEY = 'sessionToken';

export async function restoreSession(context: AppContext) {
  const { secureStorage, crashReporter } = context.platform;
  const { session } = context.stores;
  const wasSignedIn = session.getState().status === 'signedIn';

  let token: string | null = null;
  try {
    if (wasSignedIn) {
      token = await secureStorage.getItem(TOKEN_KEY);
    } else {
      // The iOS keychain keeps the token of an earlier installation.
      await secureStorage.removeItem(TOKEN_KEY);
    }
  } catch (error) {
    crashReporter.reportError(error);
  }

  if (wasSignedIn && !token) {
    expireSession(context);
  }
  session.setState({ token, isRestored: true });
}

export async function startSession(
  context: AppContext,
  { token, user }: Session
) {
  const { session } = context.stores;
  await context.platform.secureStorage.setItem(TOKEN_KEY, token);

  const previousUserId = session.getState().userId;
  if (previousUserId && previousUserId !== user.id) {
    clearLocalData(context);
  }
  context.queryClient.setQueryData(queryKeys.user, user);
  session.setState({ status: 'signedIn', userId: user.id, token });
}

/** Keeps local data such as queued ratings, for when the same rider returns. */
export function expireSession(context: AppContext) {
  context.stores.session.setState({ status: 'expired', token: null });
  clearServerData(context);
}

/** For sign-out and account deletion: leaves nothing of the rider behind. */
export async function endSession(context: AppContext) {
  context.stores.session.setState({
    status: 'signedOut',
    userId: null,
    token: null,
  });
  clearServerData(context);
  clearLocalData(context);
  resetStore(context.stores.tripDraft);
  const { notifications, secureStorage, crashReporter } = context.platform;
  // A token that cannot be removed now is removed at the next launch.
  await Promise.all([
    notifications.cancelAll(),
    secureStorage.removeItem(TOKEN_KEY),
  ]).catch(error => crashReporter.reportError(error));
}

function clearServerData({ queryClient, stores }: AppContext) {
  resetStore(stores.banner);
  resetStore(stores.currentRide);
  queryClient.removeQueries({
    predicate: ({ queryKey }) =>
      !PUBLIC_QUERY_ROOTS.some(root => root === queryKey[0]),
  });
}

export function clearLocalData({ stores }: AppContext) {
  resetStore(stores.pendingBooking);
  resetStore(stores.ratingQueue);
  resetStore(stores.recentPlaces);
}

function resetStore<State>(store: StoreApi<State>) {
  store.setState(store.getInitialState());
}
