// Shown in place of Payment confirm while a booking's outcome is unknown.

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSupportContact } from '../../hooks/useSupportContact';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

export function BookingCheck() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { phone, callSupport } = useSupportContact();
  useAnnouncement(t('payment.checking.title'));

  return (
    <Screen
      canGoBack={false}
      footer={
        <>
          <AppText variant="caption" color="secondaryText" align="center">
            {t('payment.checking.support', { phone })}
          </AppText>
          <Button
            variant="secondary"
            label={t('common.callSupport')}
            onPress={callSupport}
          />
        </>
      }
    >
      <EmptyState
        title={t('payment.checking.title')}
        message={t('payment.checking.message')}
      >
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
        />
      </EmptyState>
    </Screen>
  );
}
