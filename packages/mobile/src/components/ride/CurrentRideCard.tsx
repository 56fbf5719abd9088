// The current ride on Home: its live headline, which opens the ride.

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isBeforeBoarding } from '../../helpers/ride/ridePhase';
import {
  getPlannedWalk,
  getWalkProgress,
} from '../../helpers/ride/walkProgress';
import { useRideStatus } from '../../hooks/ride/useRideStatus';
import { useAppStore } from '../../hooks/useAppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useCurrentRide } from '../../hooks/useRide';
import type { Ride } from '../../services/types';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { Shuttle } from '../illustrations/Shuttle';
import { Touchable } from '../Touchable';
import { JourneyTrack } from './JourneyTrack';

export function CurrentRideCard() {
  const ride = useCurrentRide();
  return ride ? <RideCard ride={ride} /> : null;
}

type RideCardProps = {
  ride: Ride;
};

function RideCard({ ride }: RideCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { formatTimeRange } = useFormatter();
  const position = useAppStore('location', state => state.coordinate);
  const walk = getWalkProgress(getPlannedWalk(ride), position);
  const { title, detail, progress, symbol } = useRideStatus(ride, walk);

  const pickup = t('ride.pickupWindow', {
    window: formatTimeRange(ride.pickupFrom, ride.pickupTo),
  });
  const pickupHint = isBeforeBoarding(ride) && (ride.vehicle?.plate ?? pickup);
  const label = t('ride.card.label');

  return (
    <Touchable
      aria-label={[label, title, detail, pickupHint].filter(Boolean).join(', ')}
      accessibilityHint={t('ride.card.hint')}
      onPress={() => navigation.navigate('ActiveRide', { rideId: ride.id })}
    >
      <Card isSelected style={styles.card}>
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText variant="overline" color="accent">
              {pickupHint || label}
            </AppText>
            <AppText variant="title">{title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
          </View>
          {!isLargeText &&
            (symbol ? <IconCircle {...symbol} /> : <Shuttle width={64} />)}
          <ChevronRight size={18} color={colors.secondaryText} />
        </View>
        {progress && <JourneyTrack progress={progress} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  text: { flex: 1, gap: 1 },
});
