// Removes from a crash report everything that could describe the rider.

import type { ErrorEvent, Exception } from '@sentry/react-native';

/**
 * Their messages come from the JavaScript engine and name code. Any other
 * message may quote an address, which no pattern recognizes, so it is dropped.
 */
const ENGINE_ERROR_TYPES = ['TypeError', 'ReferenceError', 'RangeError'];

/** Words with a digit, `@` or `/`: tokens, numbers, e-mail addresses, URLs. */
const VALUE_PATTERN = /\S*[\d@/]\S*/g;
const PLACEHOLDER = '[removed]';

export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { app, device, os, react_native_context } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      app: { app_version: app?.app_version, app_build: app?.app_build },
      device: { model: device?.model, manufacturer: device?.manufacturer },
      os: { name: os?.name, version: os?.version },
      react_native_context,
    },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

function scrubException({
  type,
  value,
  stacktrace,
  mechanism,
}: Exception): Exception {
  return {
    type,
    value:
      type && ENGINE_ERROR_TYPES.includes(type)
        ? value?.replace(VALUE_PATTERN, PLACEHOLDER)
        : PLACEHOLDER,
    stacktrace,
    mechanism: mechanism && { ...mechanism, data: undefined },
  };
}
