// The development defaults of the variables that production requires.
import { fileURLToPath } from 'node:url';
import type { Environment } from '../src/config/parse-config.js';

export const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/ortolo',
  AREA_DIRECTORY: fileURLToPath(
    new URL('../../../areas/demo', import.meta.url)
  ),
  HOST: '127.0.0.1',
  PORT: '3000',
  DEV_CONSOLE_PORT: '3001',
  AUTH_SECRET: 'development-only-secret-for-sign-in-codes',
  MAIL_FROM: 'Ortolo <no-reply@example.org>',
  // All development clients share one address.
  RATE_LIMIT_PER_MINUTE: '100000',
  OFFER_RATE_LIMIT_PER_MINUTE: '100000',
  AUTH_RATE_LIMIT_PER_MINUTE: '100000',
  USER_RATE_LIMIT_PER_MINUTE: '100000',
};

export type DevEnvironment = Environment & typeof DEFAULT_ENVIRONMENT;

/** A variable that is set to an empty string counts as unset. */
export function applyDefaults(environment: Environment): DevEnvironment {
  const setVariables = Object.entries(environment).filter(([, value]) =>
    value?.trim()
  );
  return { ...DEFAULT_ENVIRONMENT, ...Object.fromEntries(setVariables) };
}
