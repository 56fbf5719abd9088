// Takes the place of content that failed to load.

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../helpers/errorMessages';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { NetworkError } from '../services/errors';
import { EmptyState } from './EmptyState';

type ErrorStateProps = {
  error: Error;
  onRetry: () => unknown;
  isCompact?: boolean;
};

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  const message = getErrorMessage(error, t);
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudAlert}
      tone="warning"
      title={isOffline ? t('errors.offlineTitle') : t('errors.title')}
      message={message}
      action={{ label: t('common.retry'), onPress: () => void onRetry() }}
      isCompact={isCompact}
    />
  );
}
