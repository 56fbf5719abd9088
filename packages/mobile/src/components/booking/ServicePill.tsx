// Floats above Home's map and says whether shuttles are running.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMinutesBetween } from '../../helpers/time';
import { useServiceStatus } from '../../hooks/booking/useServiceStatus';
import { useAppStore } from '../../hooks/useAppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook, radius, spacing } from '../../theme';
import { AppText } from '../AppText';

const MINUTES_PER_DAY = 24 * 60;

export function ServicePill() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime, formatDayAndTime } = useFormatter();
  const getServerTime = useAppStore('connection', state => state.getServerTime);
  const status = useServiceStatus();

  if (!status) {
    return null;
  }

  function describeOpenService(closesAt: string | null): string {
    if (!closesAt) {
      return t('booking.service.alwaysOpen');
    }
    const isWithinDay =
      getMinutesBetween(getServerTime(), closesAt) < MINUTES_PER_DAY;
    return t('booking.service.openUntil', {
      time: isWithinDay ? formatTime(closesAt) : formatDayAndTime(closesAt),
    });
  }

  return (
    <View style={styles.pill}>
      <View style={[styles.dot, !status.isOpen && styles.closedDot]} />
      <AppText
        variant="bodyStrong"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {status.isOpen
          ? describeOpenService(status.closesAt)
          : t('booking.service.closed')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: 14,
    paddingVertical: spacing.s,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.success,
  },
  closedDot: { backgroundColor: colors.control },
  text: { flexShrink: 1, fontSize: 14 },
}));
