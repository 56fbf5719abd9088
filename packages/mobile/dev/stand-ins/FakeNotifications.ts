// Stand-in for local notifications: keeps what the phone would show.

import type {
  LocalNotification,
  LocalNotifications,
} from '../../src/platform/notifications';
import type { PermissionStatus } from '../../src/platform/types';
import { ListenerSet } from './ListenerSet';

export interface ScheduledNotification extends LocalNotification {
  timestamp: number;
}

export class FakeNotifications implements LocalNotifications {
  /** Emits after `displayed` or `permission` has changed. */
  readonly changes = new ListenerSet();
  /** The notification centre's content, oldest first. */
  displayed: LocalNotification[] = [];
  scheduled: ScheduledNotification[] = [];
  private readonly pressListeners = new ListenerSet<string>();

  constructor(public permission: PermissionStatus = 'undetermined') {}

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'undetermined') {
      this.setPermission('granted');
    }
    return this.permission;
  };

  display = async (notification: LocalNotification) => {
    if (this.permission === 'granted') {
      this.removeNotification(notification.id);
      this.displayed = [...this.displayed, notification];
      this.changes.emitValue();
    }
  };

  schedule = async (notification: LocalNotification, timestamp: number) => {
    this.removeNotification(notification.id);
    this.scheduled = [...this.scheduled, { ...notification, timestamp }];
  };

  cancel = async (id: string) => this.removeNotification(id);

  cancelAll = async () => {
    this.displayed = [];
    this.scheduled = [];
    this.changes.emitValue();
  };

  onPress = (listener: (rideId: string) => void) =>
    this.pressListeners.addListener(listener);

  setPermission(permission: PermissionStatus): void {
    this.permission = permission;
    this.changes.emitValue();
  }

  /** Displays the scheduled notifications whose time has come. */
  displayDueNotifications(): void {
    this.scheduled
      .filter(({ timestamp }) => timestamp <= Date.now())
      .forEach(notification => void this.display(notification));
  }

  /** Taps a displayed notification, which also dismisses it. */
  pressNotification(id: string): void {
    const notification = this.displayed.find(entry => entry.id === id);
    if (!notification) {
      throw new Error(`No notification with id "${id}" is displayed.`);
    }
    this.removeNotification(id);
    this.pressListeners.emitValue(notification.rideId);
  }

  private removeNotification(id: string): void {
    this.displayed = this.displayed.filter(entry => entry.id !== id);
    this.scheduled = this.scheduled.filter(entry => entry.id !== id);
    this.changes.emitValue();
  }
}
