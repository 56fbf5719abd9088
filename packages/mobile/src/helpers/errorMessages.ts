// Words for failed requests that a screen has no state of its own for.

import type { TFunction } from 'i18next';

import { hasErrorCode, NetworkError } from '../services/errors';

const GENERAL_ERROR_CODES = [
  'rate_limited',
  'not_found',
  'validation_failed',
  'dispatch_unavailable',
  'processor_unavailable',
  'mail_unavailable',
] as const;

export function getErrorMessage(error: unknown, t: TFunction): string {
  if (error instanceof NetworkError) {
    return t('errors.offline');
  }
  const code = GENERAL_ERROR_CODES.find(candidate =>
    hasErrorCode(error, candidate)
  );
  return t(`errors.${code ?? 'unexpected'}`);
}
