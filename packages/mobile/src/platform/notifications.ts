// Interfaces for receiving ride events and showing them as notifications.

import type { Ride, RideEvent } from '../services/types';
import type { KeyValueStorage, PermissionStatus, Unsubscribe } from './types';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  rideId: string;
}

export interface LocalNotifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  display(notification: LocalNotification): Promise<void>;
  /** `timestamp` is in epoch milliseconds on the phone's clock. */
  schedule(notification: LocalNotification, timestamp: number): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports taps, including the one that launched the app. */
  onPress(listener: (rideId: string) => void): Unsubscribe;
}

export interface PushMessage {
  ride: Ride;
  event: RideEvent;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

/** The parts of the running app that a `PushGateway` may build on. */
export interface PushGatewayDependencies {
  storage: KeyValueStorage;
  registerDevice(pushToken: string): Promise<void>;
  onRideSnapshot(listener: (ride: Ride) => void): Unsubscribe;
}
