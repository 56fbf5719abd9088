// Shows the launch screen until the session is restored and the area is known.

import { useEffect, type ReactNode } from 'react';

import { useAppContext, useAppStore } from '../hooks/useAppContext';
import { AreaContext, useAreaQuery } from '../hooks/useArea';
import { useConnectionMonitor } from '../hooks/useConnectionMonitor';
import { LaunchScreen } from '../screens/app/LaunchScreen';
import { restoreSession } from './session';

type LaunchGateProps = {
  children: ReactNode;
};

export function LaunchGate({ children }: LaunchGateProps) {
  const context = useAppContext();
  const isRestored = useAppStore('session', state => state.isRestored);
  const { data: area, error, refetch } = useAreaQuery();
  useConnectionMonitor();

  useEffect(() => {
    if (!isRestored) {
      void restoreSession(context);
    }
  }, [context, isRestored]);

  if (!isRestored || !area) {
    return <LaunchScreen error={error} onRetry={refetch} />;
  }
  return <AreaContext value={area}>{children}</AreaContext>;
}
