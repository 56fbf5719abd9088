// Probes the backend while it is unreachable, and refreshes data on return.

import { useEffect } from 'react';

import { getBackoffDelayMs } from '../helpers/backoff';
import type { ApiClient } from '../services/client';
import { checkHealth } from '../services/health';
import { useAppContext, useIsOnline } from './useAppContext';
import { useIsForeground } from './useIsForeground';

export function useConnectionMonitor() {
  const { api, platform, queryClient } = useAppContext();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(
    () => platform.network.onChange(() => probeBackend(api)),
    [api, platform]
  );

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    if (isOnline) {
      void queryClient.refetchQueries(
        { type: 'active', stale: true },
        { cancelRefetch: false }
      );
      return;
    }

    let timer: ReturnType<typeof setTimeout>;
    function scheduleProbe(attemptIndex: number) {
      timer = setTimeout(() => {
        probeBackend(api);
        scheduleProbe(attemptIndex + 1);
      }, getBackoffDelayMs(attemptIndex));
    }
    scheduleProbe(0);
    return () => clearTimeout(timer);
  }, [api, queryClient, isOnline, isForeground]);
}

// The client reports every outcome to the connection store.
function probeBackend(api: ApiClient) {
  checkHealth(api).catch(() => undefined);
}
