// A whole trip on the map: walk, ride, walk, with its stops and destination.

import { decodePolyline } from '../../helpers/geometry';
import type { Coordinate } from '../../platform/map';
import type { Ride } from '../../services/types';
import { DestinationMarker } from './DestinationMarker';
import { RouteLine } from './RouteLine';
import { StopMarker } from './StopMarker';

/** The fields that an offer and a ride have in common. */
type TripLegs = Pick<Ride, 'walkToStop' | 'routePolyline' | 'walkFromStop'>;

type TripRouteProps = {
  trip: TripLegs;
  pickupStop: Coordinate;
  dropoffStop: Coordinate;
  destination: Coordinate;
};

export function TripRoute({
  trip,
  pickupStop,
  dropoffStop,
  destination,
}: TripRouteProps) {
  return (
    <>
      <RouteLine kind="walk" polyline={trip.walkToStop.polyline} />
      <RouteLine kind="walk" polyline={trip.walkFromStop.polyline} />
      <RouteLine kind="ride" polyline={trip.routePolyline} />
      <StopMarker coordinate={pickupStop} />
      <StopMarker coordinate={dropoffStop} />
      <DestinationMarker coordinate={destination} />
    </>
  );
}

/** Every point of the trip, for fitting the camera. */
export function getTripCoordinates(trip: TripLegs): Coordinate[] {
  return [
    trip.walkToStop.polyline,
    trip.routePolyline,
    trip.walkFromStop.polyline,
  ].flatMap(decodePolyline);
}
