// The routes and markers of a ride in its current phase.

import { useTranslation } from 'react-i18next';

import { getRideDestination, getRideOrigin } from '../../helpers/geometry';
import { getRidePhase, isBeforeBoarding } from '../../helpers/ride/ridePhase';
import type { WalkProgress } from '../../helpers/ride/walkProgress';
import { useFormatter } from '../../hooks/useFormatter';
import type { Ride } from '../../services/types';
import { DestinationMarker } from '../map/DestinationMarker';
import { RiderMarker } from '../map/RiderMarker';
import { RouteLine } from '../map/RouteLine';
import { StopMarker } from '../map/StopMarker';
import { LiveVehicle } from './LiveVehicle';
import { MapLabel } from './MapLabel';

type RideOverlaysProps = {
  ride: Ride;
  walk: WalkProgress;
};

export function RideOverlays({ ride, walk }: RideOverlaysProps) {
  if (isBeforeBoarding(ride)) {
    return <PickupOverlays ride={ride} walk={walk} />;
  }

  const isDroppedOff = ride.state === 'completed';
  const finalWalk = isDroppedOff
    ? walk.remainingPolyline
    : ride.walkFromStop.polyline;
  return (
    <>
      {!isDroppedOff && (
        <>
          <RouteLine kind="fadedRide" polyline={ride.routePolyline} />
          <StopMarker coordinate={ride.pickupStop} isMinor />
        </>
      )}
      <RouteLine kind="walk" polyline={finalWalk} />
      <StopMarker coordinate={ride.dropoffStop} isMinor={isDroppedOff} />
      <DestinationMarker coordinate={getRideDestination(ride)} />
      {ride.state === 'on_board' && <LiveVehicle ride={ride} />}
      {isDroppedOff && <RiderMarker />}
    </>
  );
}

function PickupOverlays({ ride, walk }: RideOverlaysProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const isWalkFromSouth = getRideOrigin(ride).lat < ride.pickupStop.lat;

  return (
    <>
      <RouteLine kind="walk" polyline={walk.remainingPolyline} />
      <StopMarker coordinate={ride.pickupStop} />
      {getRidePhase(ride) === 'walk' && (
        <MapLabel
          coordinate={ride.pickupStop}
          text={t('ride.map.yourStop', { time: formatTime(ride.pickupFrom) })}
          placement={isWalkFromSouth ? 'above' : 'below'}
        />
      )}
      {/* Stays under the marker, which glides behind its remaining route. */}
      <RouteLine kind="fadedRide" polyline={ride.remainingPolyline ?? ''} />
      <RiderMarker />
      <LiveVehicle ride={ride} />
    </>
  );
}
