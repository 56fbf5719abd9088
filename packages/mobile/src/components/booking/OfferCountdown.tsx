// How long an offer can still be booked.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toTimestamp } from '../../helpers/time';
import { useFormatter } from '../../hooks/useFormatter';
import { useServerTime } from '../../hooks/useServerTime';
import { AppText } from '../AppText';

const WARNING_THRESHOLD_MS = 15_000;

type OfferCountdownProps = {
  expiresAt: string;
};

export function OfferCountdown({ expiresAt }: OfferCountdownProps) {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatter();
  const remainingMs = toTimestamp(expiresAt) - useServerTime();
  return (
    <AppText
      variant="caption"
      color={remainingMs <= WARNING_THRESHOLD_MS ? 'warning' : 'secondaryText'}
      style={styles.countdown}
    >
      {t('booking.offers.validFor', {
        countdown: formatCountdown(remainingMs),
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});
