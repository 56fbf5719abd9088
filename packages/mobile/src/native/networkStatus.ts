// Reports changes of the phone's network connection.

import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../platform/types';

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange: listener =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== null) {
          listener(isConnected);
        }
      }),
  };
}
