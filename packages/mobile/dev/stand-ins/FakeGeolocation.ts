// Stand-in for the phone's location, which can be set or walk along a path.

import type { Coordinate } from '../../src/platform/map';
import type {
  Geolocation,
  GeolocationFailure,
  Unsubscribe,
} from '../../src/platform/types';
import { ListenerSet } from './ListenerSet';
import { getPathLength, getPointAlongPath } from './pathGeometry';

const WALK_INTERVAL_MS = 1000;
const WALKING_SPEED_METRES_PER_SECOND = 80 / 60;

export class FakeGeolocation implements Geolocation {
  /** Emits after the position, the permission or `isWalking` has changed. */
  readonly changes = new ListenerSet();
  permissionRequestCount = 0;
  private readonly watchers = new ListenerSet();
  private walkTimer: ReturnType<typeof setInterval> | null = null;

  /**
   * @param position `null` simulates a phone without a fix.
   * @param permission The answer to the system prompt.
   */
  constructor(
    public position: Coordinate | null,
    public permission: 'granted' | 'denied' = 'granted'
  ) {}

  get watcherCount(): number {
    return this.watchers.size;
  }

  get isWalking(): boolean {
    return this.walkTimer !== null;
  }

  requestPermission = async () => {
    this.permissionRequestCount += 1;
    return this.permission;
  };

  watchPosition = (
    onPosition: (coordinate: Coordinate) => void,
    onFailure: (failure: GeolocationFailure) => void
  ): Unsubscribe => {
    const reportPosition = () => {
      if (this.permission === 'denied') {
        onFailure('denied');
      } else if (this.position) {
        onPosition(this.position);
      } else {
        onFailure('unavailable');
      }
    };
    const removeWatcher = this.watchers.addListener(reportPosition);
    const firstFixTimer = setTimeout(reportPosition, 0);
    return () => {
      clearTimeout(firstFixTimer);
      removeWatcher();
    };
  };

  setPosition(position: Coordinate | null): void {
    this.position = position;
    this.watchers.emitValue();
    this.changes.emitValue();
  }

  setPermission(permission: 'granted' | 'denied'): void {
    this.permission = permission;
    this.watchers.emitValue();
    this.changes.emitValue();
  }

  /** Moves from the start of `path` to its end, with one fix per second. */
  startWalking(path: Coordinate[], speedFactor = 1): void {
    this.stopWalking();
    const lengthM = getPathLength(path);
    let walkedM = 0;
    this.walkTimer = setInterval(() => {
      walkedM += WALKING_SPEED_METRES_PER_SECOND * speedFactor;
      this.setPosition(getPointAlongPath(path, walkedM));
      if (walkedM >= lengthM) {
        this.stopWalking();
      }
    }, WALK_INTERVAL_MS);
    this.setPosition(getPointAlongPath(path, 0));
  }

  stopWalking(): void {
    if (this.walkTimer !== null) {
      clearInterval(this.walkTimer);
      this.walkTimer = null;
      this.changes.emitValue();
    }
  }
}
