// Says why no sign-in code was sent.

import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../services/errors';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';

type CodeRequestErrorProps = {
  error: Error | null;
};

export function CodeRequestError({ error }: CodeRequestErrorProps) {
  const { t } = useTranslation();
  const isAtDailyLimit =
    hasErrorCode(error, 'rate_limited') &&
    error.body.reason === 'too_many_codes';
  return isAtDailyLimit ? (
    <Notice tone="error" message={t('auth.email.tooManyCodes')} />
  ) : (
    <ErrorNotice error={error} />
  );
}
