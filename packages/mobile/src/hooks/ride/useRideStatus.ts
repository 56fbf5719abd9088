// A ride's live headline.

import { useTranslation } from 'react-i18next';

import {
  describeRideStatus,
  type RideStatus,
} from '../../helpers/ride/rideStatus';
import type { WalkProgress } from '../../helpers/ride/walkProgress';
import type { Ride } from '../../services/types';
import { useFormatter } from '../useFormatter';
import { useServerTime } from '../useServerTime';
import { useVehicleTrack } from './useVehicleTrack';

export function useRideStatus(ride: Ride, walk: WalkProgress): RideStatus {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const track = useVehicleTrack(ride);
  const serverTime = useServerTime();
  return describeRideStatus({ ride, track, walk, serverTime, t, formatter });
}
