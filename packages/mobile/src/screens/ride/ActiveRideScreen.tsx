// A ride from its booking to the final walk, on the map and in the sheet.

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { BackButton } from '../../components/BackButton';
import { MapScreenLayout } from '../../components/map/MapScreenLayout';
import { RideActions } from '../../components/ride/RideActions';
import { RideDetails } from '../../components/ride/RideDetails';
import { RideHeader } from '../../components/ride/RideHeader';
import { RideOverlays } from '../../components/ride/RideOverlays';
import { RideLoader } from '../../components/RideLoader';
import { getRetentionEnd, getRidePhase } from '../../helpers/ride/ridePhase';
import { useCloseRide } from '../../hooks/ride/useCloseRide';
import { useRideFocus } from '../../hooks/ride/useRideFocus';
import { useWalkGuidance } from '../../hooks/ride/useWalkGuidance';
import { useHasPassed } from '../../hooks/useHasPassed';
import type { ScreenProps } from '../../navigation/types';
import type { Ride } from '../../services/types';
import { spacing } from '../../theme';

export function ActiveRideScreen({ route }: ScreenProps<'ActiveRide'>) {
  const { t } = useTranslation();
  return (
    <RideLoader rideId={route.params.rideId} title={t('ride.card.label')}>
      {ride => <RideMap ride={ride} />}
    </RideLoader>
  );
}

type RideMapProps = {
  ride: Ride;
};

function RideMap({ ride }: RideMapProps) {
  const guidance = useWalkGuidance(ride);
  const focus = useRideFocus(ride, guidance);
  useFinalWalkTimeout(ride);

  return (
    <MapScreenLayout
      focus={focus}
      overlays={<RideOverlays ride={ride} walk={guidance.progress} />}
      header={<BackButton isFloating />}
      footer={<RideActions ride={ride} />}
    >
      <Animated.View
        key={getRidePhase(ride)}
        entering={FadeIn}
        style={styles.phase}
      >
        <RideHeader ride={ride} walk={guidance.progress} />
        <RideDetails ride={ride} guidance={guidance} />
      </Animated.View>
    </MapScreenLayout>
  );
}

/** Returns to Home when the final walk expires, unless another screen is open. */
function useFinalWalkTimeout(ride: Ride) {
  const closeRide = useCloseRide(ride.id);
  const isFocused = useIsFocused();
  const hasExpired = useHasPassed(
    ride.state === 'completed' ? getRetentionEnd(ride) : null
  );

  useEffect(() => {
    if (hasExpired && isFocused) {
      closeRide();
    }
  }, [hasExpired, isFocused, closeRide]);
}

const styles = StyleSheet.create({
  phase: { gap: spacing.m },
});
