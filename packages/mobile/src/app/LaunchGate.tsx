// Shows the launch screen until the session is restored and the area is known.

import { useEffect, type ReactNode } from 'react';

import { useAppContext, useAppStore } from '../hooks/useAppContext';
import { AreaContext, useAreaQuery } from '../hooks/useArea';
import { useConnectionMonitor } from '../hooks/useConnectionMonitor';
import { LaunchScreen } from '../screens/app/LaunchScreen';
import { getQueryError } from '../services/errors';
import { restoreSession } from './session';

type LaunchGateProps = {
  children: ReactNode;
};

export function LaunchGate({ children }: LaunchGateProps) {
  const context = useAppContext();
  const isRestored = useAppStore('session', state => state.isRestored);
  const areaQuery = useAreaQuery();
  const area = areaQuery.data;
  useConnectionMonitor();

  useEffect(() => {
    if (!isRestored) {
      void restoreSession(context);
    }
  }, [context, isRestored]);

  if (!isRestored || !area) {
    return (
      <LaunchScreen
        error={getQueryError(areaQuery)}
        onRetry={areaQuery.refetch}
      />
    );
  }
  return <AreaContext value={area}>{children}</AreaContext>;
}
