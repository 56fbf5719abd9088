// Leaves an ended ride behind and returns to Home.

import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppContext } from '../useAppContext';

export function useCloseRide(rideId: string): () => void {
  const navigation = useNavigation();
  const { stores } = useAppContext();

  return useCallback(() => {
    const currentRide = stores.currentRide.getState();
    if (currentRide.rideId === rideId) {
      currentRide.setRideId(null);
    }
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }, [navigation, stores, rideId]);
}
