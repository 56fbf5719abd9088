// Stand-in for the phone's connectivity hint.

import type { NetworkStatus } from '../../src/platform/types';
import { ListenerSet } from './ListenerSet';

export class FakeNetworkStatus implements NetworkStatus {
  private readonly listeners = new ListenerSet<boolean>();

  constructor(public isConnected = true) {}

  /** Like NetInfo, reports the current state soon after subscribing. */
  onChange = (listener: (isConnected: boolean) => void) => {
    const removeListener = this.listeners.addListener(listener);
    const firstReportTimer = setTimeout(() => listener(this.isConnected), 0);
    return () => {
      clearTimeout(firstReportTimer);
      removeListener();
    };
  };

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.emitValue(isConnected);
  }
}
