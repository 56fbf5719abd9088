// Everything on the map that moves with the vehicle: marker, label and route.

import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { getRidePhase } from '../../helpers/ride/ridePhase';
import { getNextEta, isPositionDelayed } from '../../helpers/ride/vehicleTrack';
import { getMinutesBetween } from '../../helpers/time';
import { useVehicleTrack } from '../../hooks/ride/useVehicleTrack';
import { useFormatter } from '../../hooks/useFormatter';
import { useServerTime } from '../../hooks/useServerTime';
import type { Ride } from '../../services/types';
import { RouteLine } from '../map/RouteLine';
import { MapLabel } from './MapLabel';
import { VehicleMarker } from './VehicleMarker';

type LiveVehicleProps = {
  ride: Ride;
};

export function LiveVehicle({ ride }: LiveVehicleProps) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatter();
  const isAnimated = !useReducedMotion();
  const serverTime = useServerTime();
  const track = useVehicleTrack(ride);
  const { vehicle, remainingPolyline } = track;

  if (!vehicle) {
    return null;
  }
  const isDelayed = isPositionDelayed(track, serverTime);

  function getLabel(): string | null {
    const phase = getRidePhase(ride);
    if (isDelayed) {
      return t('ride.status.positionDelayed');
    }
    if (phase === 'onBoard') {
      return null;
    }
    if (phase === 'arrived') {
      return t('ride.map.waiting');
    }
    const minutes = getMinutesBetween(serverTime, getNextEta(ride, track));
    return minutes === 0 ? t('ride.map.now') : formatMinutes(minutes);
  }
  const label = getLabel();

  return (
    <>
      {remainingPolyline && (
        <RouteLine
          kind={isDelayed ? 'fadedRide' : 'ride'}
          polyline={remainingPolyline}
        />
      )}
      <VehicleMarker
        vehicle={vehicle}
        isDelayed={isDelayed}
        isAnimated={isAnimated}
      />
      {label && (
        <MapLabel
          coordinate={vehicle}
          text={label}
          placement="above"
          isAnimated={isAnimated}
        />
      )}
    </>
  );
}
