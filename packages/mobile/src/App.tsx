// The app. An entry point renders it with the phone's services.

import { useState } from 'react';

import { AppRoot } from './app/AppRoot';
import { createAppContext } from './app/createAppContext';
import type { PlatformServices } from './platform/types';

type AppProps = {
  platform: PlatformServices;
};

export function App({ platform }: AppProps) {
  const [context] = useState(() => createAppContext(platform));
  return <AppRoot context={context} />;
}
