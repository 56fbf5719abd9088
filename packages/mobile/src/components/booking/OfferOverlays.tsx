// The selected offer on the map, or only the trip's ends while there is none.

import type { Coordinate } from '../../platform/map';
import type { Offer } from '../../services/types';
import { DestinationMarker } from '../map/DestinationMarker';
import { TripRoute } from '../map/TripRoute';
import { OriginMarker } from './OriginMarker';

type OfferOverlaysProps = {
  offer: Offer | null;
  origin: Coordinate | null;
  destination: Coordinate | null;
};

export function OfferOverlays({
  offer,
  origin,
  destination,
}: OfferOverlaysProps) {
  return (
    <>
      {origin && <OriginMarker coordinate={origin} />}
      {destination && !offer && <DestinationMarker coordinate={destination} />}
      {destination && offer && (
        <TripRoute
          trip={offer}
          pickupStop={offer.originStop}
          dropoffStop={offer.destStop}
          destination={destination}
        />
      )}
    </>
  );
}
