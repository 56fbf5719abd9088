// The phone's services. An entry point implements them and passes them to App.

import type { Coordinate, MapAdapter } from './map';
import type {
  LocalNotifications,
  PushGateway,
  PushGatewayDependencies,
} from './notifications';

export type Unsubscribe = () => void;

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface AppConfig {
  /** Base URL of the rider API, without a trailing slash. */
  apiUrl: string;
  mapboxToken: string | null;
}

/** Synchronous, so that the first render can use cached data. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type GeolocationFailure = 'denied' | 'unavailable';

export interface Geolocation {
  /** Shows the system prompt, unless the rider has answered it for good. */
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Call only after `requestPermission` has been answered once. */
  watchPosition(
    onPosition: (coordinate: Coordinate) => void,
    onFailure: (failure: GeolocationFailure) => void
  ): Unsubscribe;
}

export interface NetworkStatus {
  /** A hint only: the backend's responses decide whether the app is online. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface SocketOptions {
  url: string;
  /** Sent as a bearer header on the upgrade request. */
  token: string;
  onMessage: (data: string) => void;
  /** Called once, on failure or remote close, but not after `close()`. */
  onClose: () => void;
}

export interface Socket {
  close(): void;
}

export interface DeviceInfo {
  platform: 'ios' | 'android';
  appVersion: string;
  /** Language codes such as `de`, most preferred first. */
  preferredLanguages: string[];
}

export interface CrashReporter {
  /** Nothing is recorded or sent until this is called with `true`. */
  setEnabled(isEnabled: boolean): void;
  reportError(error: unknown): void;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface PlatformServices {
  config: AppConfig;
  map: MapAdapter;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  geolocation: Geolocation;
  network: NetworkStatus;
  notifications: LocalNotifications;
  device: DeviceInfo;
  crashReporter: CrashReporter;
  fetch: (request: Request) => Promise<Response>;
  createSocket: (options: SocketOptions) => Socket;
  createPushGateway: (dependencies: PushGatewayDependencies) => PushGateway;
  /** Opens the system share sheet; resolves also when the rider dismisses it. */
  shareFile: (file: TextFile) => Promise<void>;
}
