// Replaces the app after an unexpected rendering error.

import Construction from 'lucide-react-native/icons/construction';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { CenteredPage } from '../../components/CenteredPage';
import { EmptyState } from '../../components/EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <CenteredPage>
      <EmptyState
        icon={Construction}
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{
          label: t('common.crash.restart'),
          onPress: resetErrorBoundary,
        }}
      />
    </CenteredPage>
  );
}
