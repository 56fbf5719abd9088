// Supplies the phone's services to components and hooks.

import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { PlatformServices } from './types';

export const PlatformContext = createContext<PlatformServices | null>(null);
PlatformContext.displayName = 'PlatformContext';

export function usePlatform(): PlatformServices {
  return useRequiredContext(PlatformContext);
}
