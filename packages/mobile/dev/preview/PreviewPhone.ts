// The simulated phone of the preview. The controls and the end-to-end tests
// operate it through `window.previewPhone`.

import { decodePolyline } from '../../src/helpers/geometry';
import type { Ride } from '../../src/services/types';
import { FakeGeolocation } from '../stand-ins/FakeGeolocation';
import { FakeNetworkStatus } from '../stand-ins/FakeNetworkStatus';
import { FakeNotifications } from '../stand-ins/FakeNotifications';
import { ListenerSet } from '../stand-ins/ListenerSet';
import { type PhoneSettings, savePhoneSettings } from './phoneSettings';

declare global {
  interface Window {
    previewPhone?: PreviewPhone;
  }
}

/** The speed at which the dispatch stand-in plays a ride. */
const WALKING_SPEED_FACTOR = 4;

export class PreviewPhone {
  /** Emits after anything that the controls show has changed. */
  readonly changes = new ListenerSet();
  readonly geolocation: FakeGeolocation;
  readonly notifications: FakeNotifications;
  readonly network: FakeNetworkStatus;
  fontScale: number;
  private ride: Ride | null = null;

  constructor(settings: PhoneSettings) {
    this.geolocation = new FakeGeolocation(
      settings.location,
      settings.locationPermission
    );
    this.notifications = new FakeNotifications(settings.notificationPermission);
    this.network = new FakeNetworkStatus(!settings.isOffline);
    this.fontScale = settings.fontScale;

    this.geolocation.changes.addListener(this.handleChange);
    this.notifications.changes.addListener(this.handleChange);
    this.network.onChange(this.handleChange);
    setInterval(() => this.notifications.displayDueNotifications(), 1000);
  }

  /** The walk that the rider has ahead in the newest ride, if any. */
  getWalk() {
    switch (this.ride?.state) {
      case 'booked':
      case 'vehicle_approaching':
        return { target: 'stop', route: this.ride.walkToStop } as const;
      case 'completed':
        return {
          target: 'destination',
          route: this.ride.walkFromStop,
        } as const;
      default:
        return null;
    }
  }

  startWalking(): void {
    const route = this.getWalk()?.route;
    if (!route) {
      throw new Error('No ride with a walk ahead has been loaded.');
    }
    this.geolocation.startWalking(
      decodePolyline(route.polyline),
      WALKING_SPEED_FACTOR
    );
  }

  observeRide(ride: Ride): void {
    if (!this.ride || ride.createdAt >= this.ride.createdAt) {
      this.ride = ride;
      this.changes.emitValue();
    }
  }

  /** Restarts the app, as Android does for this setting. */
  setFontScale(fontScale: number): void {
    this.fontScale = fontScale;
    this.handleChange();
    location.reload();
  }

  /** Erases the app's data and the phone's settings. */
  reinstallApp(): void {
    this.geolocation.stopWalking();
    localStorage.clear();
    location.reload();
  }

  private handleChange = () => {
    savePhoneSettings({
      location: this.geolocation.position,
      locationPermission: this.geolocation.permission,
      notificationPermission: this.notifications.permission,
      isOffline: !this.network.isConnected,
      fontScale: this.fontScale,
    });
    this.changes.emitValue();
  };
}
