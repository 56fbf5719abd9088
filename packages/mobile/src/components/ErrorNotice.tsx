// Says why an action failed, beside the control that started it.

import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../helpers/errorMessages';
import { Notice } from './Notice';

type ErrorNoticeProps = {
  /** Nothing is shown while this is null. */
  error: Error | null;
  onRetry?: () => unknown;
};

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="error"
      message={getErrorMessage(error, t)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
