// Leaves the booking screens for a ride, so that going back leads to Home.

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppStore } from '../useAppContext';

export function useShowRide(): (rideId: string) => void {
  const navigation = useNavigation();
  const setCurrentRideId = useAppStore('currentRide', state => state.setRideId);

  return useCallback(
    rideId => {
      setCurrentRideId(rideId);
      navigation.reset({
        index: 1,
        routes: [{ name: 'Tabs' }, { name: 'ActiveRide', params: { rideId } }],
      });
    },
    [navigation, setCurrentRideId]
  );
}
