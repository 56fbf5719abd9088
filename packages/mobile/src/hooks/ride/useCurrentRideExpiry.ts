// Stops following the current ride some time after it has ended.

import { useEffect } from 'react';

import { getRetentionEnd } from '../../helpers/ride/ridePhase';
import { hasErrorCode } from '../../services/errors';
import { useAppStore } from '../useAppContext';
import { useHasPassed } from '../useHasPassed';
import { useRide } from '../useRide';

export function useCurrentRideExpiry() {
  const { rideId, setRideId } = useAppStore('currentRide', state => state);
  const { data: ride, error } = useRide(rideId);
  const hasExpired = useHasPassed(ride ? getRetentionEnd(ride) : null);
  const isUnknownToServer = hasErrorCode(error, 'not_found');

  useEffect(() => {
    if (hasExpired || isUnknownToServer) {
      setRideId(null);
    }
  }, [hasExpired, isUnknownToServer, setRideId]);
}
