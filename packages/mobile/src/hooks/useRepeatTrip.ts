// Plans a past ride's trip again, in either direction.

import { useNavigation } from '@react-navigation/native';

import { getRideDestination, getRideOrigin } from '../helpers/geometry';
import type { Ride } from '../services/types';
import type { TripEnd } from '../stores/tripDraftStore';
import { useAppStore } from './useAppContext';

export function useRepeatTrip(ride: Ride) {
  const navigation = useNavigation();
  const updateDraft = useAppStore('tripDraft', state => state.updateDraft);
  const start = {
    ...getRideOrigin(ride),
    name: ride.originAddress,
    detail: null,
  };
  const end = {
    ...getRideDestination(ride),
    name: ride.destAddress,
    detail: null,
  };

  function openOffers(origin: TripEnd, destination: TripEnd) {
    const { passengers, mobilityNeeds } = ride;
    updateDraft({ origin, destination, passengers, mobilityNeeds });
    navigation.navigate('Offers');
  }

  return {
    rideAgain: () => openOffers(start, end),
    rideBack: () => openOffers(end, start),
  };
}
