// Shown while the backend cannot be reached.

import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { isRideActive } from '../helpers/rideStates';
import { useIsOnline } from '../hooks/useAppContext';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useCurrentRide } from '../hooks/useRide';
import { createStylesHook, radius, spacing, useTheme } from '../theme';
import { AppText } from './AppText';

type OfflineBannerProps = {
  style?: StyleProp<ViewStyle>;
};

export function OfflineBanner({ style }: OfflineBannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const ride = useCurrentRide();

  if (isOnline) {
    return null;
  }

  const message =
    ride && isRideActive(ride)
      ? t('common.offline.rideMessage')
      : t('common.offline.message');
  return (
    <View accessible role="alert" style={[styles.banner, style]}>
      <WifiOff size={18} color={colors.warning} />
      <AppText variant="bodyStrong" color="warning">
        {t('common.offline.title')}
      </AppText>
      {!isLargeText && (
        <AppText variant="caption" color="warning" style={styles.message}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.s,
    backgroundColor: colors.warningBackground,
  },
  message: { flex: 1 },
}));
