// Counts down to the start of the pickup window.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toTimestamp } from '../../helpers/time';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServerTime } from '../../hooks/useServerTime';
import { AppText } from '../AppText';

type PickupCountdownProps = {
  pickupFrom: string;
};

export function PickupCountdown({ pickupFrom }: PickupCountdownProps) {
  const { t } = useTranslation();
  const { formatCountdown, formatMinutes } = useFormatter();
  const isLargeText = useIsLargeText();
  const remainingMs = toTimestamp(pickupFrom) - useServerTime();

  const isCounting = remainingMs > 0;
  const now = t('ride.status.pickupNow');
  const caption = t(
    isCounting ? 'ride.status.untilPickup' : 'ride.status.pickupWindowOpen'
  );
  // A screen reader would repeat a label that changes every second.
  const spokenValue = isCounting
    ? formatMinutes(Math.ceil(remainingMs / 60_000))
    : now;

  return (
    <View
      accessible
      role="timer"
      aria-label={`${spokenValue} ${caption}`}
      style={!isLargeText && styles.rightAligned}
    >
      <AppText variant="headline" color="accent" style={styles.value}>
        {isCounting ? formatCountdown(remainingMs) : now}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  rightAligned: { alignItems: 'flex-end', gap: 4 },
  value: { fontSize: 24, fontVariant: ['tabular-nums'] },
});
