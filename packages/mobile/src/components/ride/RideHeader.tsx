// The top of the ride's sheet: headline, punctuality or countdown, and progress.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRidePhase } from '../../helpers/ride/ridePhase';
import type { WalkProgress } from '../../helpers/ride/walkProgress';
import { useHeadingFocus } from '../../hooks/ride/useHeadingFocus';
import { useRideStatus } from '../../hooks/ride/useRideStatus';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Ride } from '../../services/types';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { IconCircle } from '../IconCircle';
import { SplitRow } from '../SplitRow';
import { JourneyTrack } from './JourneyTrack';
import { PickupCountdown } from './PickupCountdown';

type RideHeaderProps = {
  ride: Ride;
  walk: WalkProgress;
};

export function RideHeader({ ride, walk }: RideHeaderProps) {
  const { t } = useTranslation();
  const headingRef = useHeadingFocus();
  const { title, detail, badge, progress, symbol, isPositionDelayed } =
    useRideStatus(ride, walk);
  useAnnouncement(isPositionDelayed ? t('ride.status.positionDelayed') : null);

  return (
    <View style={styles.header}>
      {symbol && <IconCircle {...symbol} size={52} />}
      <SplitRow
        align="flex-start"
        value={
          getRidePhase(ride) === 'walk' && (
            <PickupCountdown pickupFrom={ride.pickupFrom} />
          )
        }
      >
        <View style={styles.titleRow}>
          <AppText
            ref={headingRef}
            role="heading"
            variant="headline"
            style={styles.title}
          >
            {title}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        <AppText color={isPositionDelayed ? 'warning' : 'secondaryText'}>
          {detail}
        </AppText>
      </SplitRow>
      {progress && <JourneyTrack progress={progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.m, marginBottom: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.s,
    marginBottom: 2,
  },
  title: { flexShrink: 1 },
});
