// Takes the code from the sign-in e-mail.

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CodeField } from '../../components/auth/CodeField';
import { CodeRequestError } from '../../components/auth/CodeRequestError';
import { StepHeading } from '../../components/auth/StepHeading';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useCodeEntry } from '../../hooks/auth/useCodeEntry';
import { useResendCode } from '../../hooks/auth/useResendCode';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/errors';
import { spacing, useTheme } from '../../theme';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCountdown } = useFormatter();
  const entry = useCodeEntry(email);
  const resend = useResendCode(email, entry.clearCode);
  useAnnouncement(resend.isSent ? t('auth.code.resent') : null);

  function renderStatus() {
    if (entry.isVerifying) {
      return (
        <View accessible role="status" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AppText color="secondaryText" style={styles.progressText}>
            {t('auth.code.checking')}
          </AppText>
        </View>
      );
    }
    if (hasErrorCode(entry.error, 'invalid_code')) {
      const message =
        entry.error.body.reason === 'too_many_attempts'
          ? t('auth.code.tooManyAttempts')
          : t('auth.code.invalid');
      return <Notice tone="error" message={message} />;
    }
    if (entry.error) {
      return <ErrorNotice error={entry.error} onRetry={entry.retryCode} />;
    }
    if (resend.isSent) {
      return <Notice tone="success" message={t('auth.code.resent')} />;
    }
    return (
      <AppText variant="caption" color="secondaryText">
        {t('auth.code.hint')}
      </AppText>
    );
  }

  return (
    <Screen>
      <StepHeading
        title={t('auth.code.title')}
        message={
          <>
            {t('auth.code.message')}
            {'\n'}
            <AppText variant="bodyStrong">{email}</AppText>
          </>
        }
      />
      <CodeField
        code={entry.code}
        isInvalid={hasErrorCode(entry.error, 'invalid_code')}
        onChangeText={entry.changeCode}
      />
      {renderStatus()}
      <CodeRequestError error={resend.error} />
      {resend.remainingMs > 0 ? (
        <AppText color="secondaryText" align="center" style={styles.countdown}>
          {t('auth.code.resendIn', {
            countdown: formatCountdown(resend.remainingMs),
          })}
        </AppText>
      ) : (
        <Button
          variant="secondary"
          label={t('auth.code.resend')}
          isLoading={resend.isSending}
          onPress={resend.resendCode}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
  },
  progressText: { flex: 1 },
  countdown: { paddingVertical: spacing.l, fontVariant: ['tabular-nums'] },
});
