// Returns to a booking whose outcome was unknown when the app or session ended.

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppContext } from '../useAppContext';

/** Payment confirm repeats the stored request as soon as it is shown. */
export function useBookingRecovery() {
  const navigation = useNavigation();
  const { stores } = useAppContext();

  useEffect(() => {
    const { booking } = stores.pendingBooking.getState();
    if (!booking) {
      return;
    }
    const { originAddress, destAddress } = booking.request;
    stores.tripDraft.getState().updateDraft(booking.draft);
    navigation.navigate('Offers');
    navigation.navigate('PaymentConfirm', {
      offer: booking.offer,
      originAddress,
      destAddress,
    });
  }, [navigation, stores]);
}
