// Stand-in for the push gateway: delivers only what a test sends.

import type {
  PushGateway,
  PushMessage,
} from '../../src/platform/notifications';
import { ListenerSet } from './ListenerSet';

export class FakePushGateway implements PushGateway {
  readonly registeredTokens: string[] = [];
  private readonly listeners = new ListenerSet<PushMessage>();

  register = async (token: string) => {
    this.registeredTokens.push(token);
  };

  onMessage = (listener: (message: PushMessage) => void) =>
    this.listeners.addListener(listener);

  sendMessage(message: PushMessage): void {
    this.listeners.emitValue(message);
  }
}
