// Builds the stores, clients and translations of one running app.

import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import { createI18n, resolveLanguage } from '../i18n/createI18n';
import type { PlatformServices } from '../platform/types';
import { createApiClient, type ApiClient } from '../services/client';
import { createQueryClient } from '../services/queryClient';
import { createStores, type Stores } from '../stores/createStores';
import { persistQueries, restoreQueries } from './queryPersistence';
import { expireSession } from './session';

export interface AppContext {
  platform: PlatformServices;
  stores: Stores;
  queryClient: QueryClient;
  api: ApiClient;
  i18n: I18n;
}

export function createAppContext(platform: PlatformServices): AppContext {
  const stores = createStores(platform);

  const queryClient = createQueryClient();
  restoreQueries(queryClient, platform.storage);
  persistQueries(queryClient, platform.storage);

  function getLanguage() {
    return resolveLanguage(
      stores.settings.getState().language,
      platform.device.preferredLanguages
    );
  }

  const i18n = createI18n(getLanguage());
  function applySettings() {
    void i18n.changeLanguage(getLanguage());
    platform.crashReporter.setEnabled(
      stores.settings.getState().isCrashReportingEnabled
    );
  }
  applySettings();
  stores.settings.subscribe(applySettings);

  const api = createApiClient({
    baseUrl: platform.config.apiUrl,
    fetch: platform.fetch,
    getToken: () => stores.session.getState().token,
    getLanguage,
    onUnauthorized: () => expireSession(context),
    onServerTime: stores.connection.getState().reportServerTime,
    onUnreachable: stores.connection.getState().reportUnreachable,
  });

  const context = { platform, stores, queryClient, api, i18n };
  return context;
}
