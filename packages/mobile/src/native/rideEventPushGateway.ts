// The production PushGateway. There is no push vendor: it delivers the events
// in ride snapshots that this installation has not delivered yet.

import type {
  PushGateway,
  PushGatewayDependencies,
} from '../platform/notifications';
import { createPersistedStore } from '../stores/persistedStore';

/** Covers many more rides than can have an event recent enough to show. */
const MAX_STORED_KEY_COUNT = 200;

export function createRideEventPushGateway({
  storage,
  registerDevice,
  onRideSnapshot,
}: PushGatewayDependencies): PushGateway {
  const deliveredEvents = createPersistedStore<{ keys: string[] }>(
    { storage, key: 'deliveredEvents' },
    () => ({ keys: [] })
  );

  return {
    register: registerDevice,
    onMessage: listener =>
      onRideSnapshot(ride => {
        for (const event of ride.events) {
          const key = `${ride.id}/${event.id}`;
          const { keys } = deliveredEvents.getState();
          if (event.shouldNotify && !keys.includes(key)) {
            deliveredEvents.setState({
              keys: [...keys, key].slice(-MAX_STORED_KEY_COUNT),
            });
            listener({ ride, event });
          }
        }
      }),
  };
}
