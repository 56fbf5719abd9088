// The buttons below the ride's sheet.

import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { isBeforeBoarding } from '../../helpers/ride/ridePhase';
import { isRideActive } from '../../helpers/rideStates';
import { useCloseRide } from '../../hooks/ride/useCloseRide';
import { useIsOnline } from '../../hooks/useAppContext';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useRatingStatus } from '../../hooks/useRatingStatus';
import { useRepeatTrip } from '../../hooks/useRepeatTrip';
import { useSupportContact } from '../../hooks/useSupportContact';
import type { Ride } from '../../services/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { CancelRideButton } from './CancelRideButton';

type RideActionsProps = {
  ride: Ride;
};

export function RideActions({ ride }: RideActionsProps) {
  if (isRideActive(ride)) {
    return <ActiveRideActions ride={ride} />;
  }
  return ride.state === 'completed' ? (
    <CompletedRideActions ride={ride} />
  ) : (
    <AbortedRideActions ride={ride} />
  );
}

function ActiveRideActions({ ride }: RideActionsProps) {
  const { t } = useTranslation();
  const { phone, callSupport } = useSupportContact();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();
  const canCancel = isBeforeBoarding(ride);

  return (
    <>
      {canCancel && !isOnline && (
        <AppText variant="caption" color="secondaryText">
          {t('ride.cancel.offline', { phone })}
        </AppText>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : Phone}
          label={t('common.callSupport')}
          onPress={callSupport}
        />
        {canCancel && <CancelRideButton ride={ride} />}
      </ButtonRow>
    </>
  );
}

function CompletedRideActions({ ride }: RideActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeRide = useCloseRide(ride.id);
  const canRate = useRatingStatus(ride).kind === 'open';

  return (
    <ButtonRow>
      <Button
        variant={canRate ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={closeRide}
      />
      {canRate && (
        <Button
          icon={Star}
          label={t('rating.title')}
          onPress={() => navigation.navigate('Rating', { rideId: ride.id })}
        />
      )}
    </ButtonRow>
  );
}

function AbortedRideActions({ ride }: RideActionsProps) {
  const { t } = useTranslation();
  const closeRide = useCloseRide(ride.id);
  const { rideAgain } = useRepeatTrip(ride);

  function handleBookAgain() {
    closeRide();
    rideAgain();
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.done')}
        onPress={closeRide}
      />
      <Button
        icon={Repeat}
        label={t('ride.ended.bookAgain')}
        onPress={handleBookAgain}
      />
    </ButtonRow>
  );
}
