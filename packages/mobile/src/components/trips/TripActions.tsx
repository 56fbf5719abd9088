// What to do next with a ride: follow it, or plan its trip again.

import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { isRideActive } from '../../helpers/rideStates';
import { useRepeatTrip } from '../../hooks/useRepeatTrip';
import type { Ride } from '../../services/types';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

type TripActionsProps = {
  ride: Ride;
};

export function TripActions({ ride }: TripActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rideAgain, rideBack } = useRepeatTrip(ride);

  if (isRideActive(ride)) {
    return (
      <Button
        label={t('trips.followRide')}
        onPress={() =>
          navigation.navigate('ActiveRide', { rideId: ride.id }, { pop: true })
        }
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Repeat}
        label={t('trips.rideAgain')}
        onPress={rideAgain}
      />
      <Button
        variant="secondary"
        icon={Undo2}
        label={t('trips.rideBack')}
        onPress={rideBack}
      />
    </ButtonRow>
  );
}
