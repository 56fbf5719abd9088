// Starts the app in the preview, and operates the simulated phone around it.

import type { JSHandle, Page } from '@playwright/test';

import type { PreviewPhone } from '../../packages/mobile/dev/preview/PreviewPhone';
import type { PermissionStatus } from '../../packages/mobile/src/platform/types';
import type { DevConsole } from './DevConsole';
import type { Rider } from './Rider';

export interface OpenAppOptions {
  /** Starts signed in; without it, as a fresh installation. */
  rider?: Rider;
  /** The answer to an earlier prompt; default `granted` with a rider. */
  locationPermission?: PermissionStatus;
}

/** In format version 1, which every later app must still read. */
function serializeStore(state: object): string {
  return JSON.stringify({ state, version: 1 });
}

export class Phone {
  constructor(
    private readonly page: Page,
    private readonly devConsole: DevConsole
  ) {}

  async openApp({
    rider,
    locationPermission = rider ? 'granted' : 'undetermined',
  }: OpenAppOptions = {}): Promise<void> {
    const { location } = await this.devConsole.getTestLogin();
    const items = {
      'preview.phoneSettings': JSON.stringify({
        location,
        locationPermission:
          locationPermission === 'denied' ? 'denied' : 'granted',
        notificationPermission: rider ? 'granted' : 'undetermined',
      }),
      ...(locationPermission !== 'undetermined' && {
        'storage.location': serializeStore({ permission: locationPermission }),
      }),
      ...(rider && {
        'storage.session': serializeStore({
          status: 'signedIn',
          userId: rider.session.user.id,
        }),
        'secureStorage.sessionToken': rider.session.token,
      }),
    };
    // Only the first load is seeded, so that a reload is a cold start.
    await this.page.addInitScript(initialItems => {
      if (localStorage.length === 0) {
        Object.assign(localStorage, initialItems);
      }
    }, items);
    await this.page.goto('/');
    await this.waitForPhone();
  }

  /** A cold start that keeps the storage and the phone's settings. */
  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitForPhone();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    const phone = await this.waitForPhone();
    await phone.evaluate(
      ({ network }, isConnected) => network.setConnected(isConnected),
      !isOffline
    );
  }

  /** Also the answer to the next prompt. */
  async setLocationPermission(permission: 'granted' | 'denied'): Promise<void> {
    const phone = await this.waitForPhone();
    await phone.evaluate(
      ({ geolocation }, value) => geolocation.setPermission(value),
      permission
    );
  }

  /** The notifications on display, oldest first. */
  async listNotifications() {
    const phone = await this.waitForPhone();
    return phone.evaluate(({ notifications }) => notifications.displayed);
  }

  private async waitForPhone() {
    // In a wide window the app runs in a frame.
    const handle = await this.page.waitForFunction(
      () => (window.frames[0] ?? window).previewPhone
    );
    return handle as JSHandle<PreviewPhone>;
  }
}
