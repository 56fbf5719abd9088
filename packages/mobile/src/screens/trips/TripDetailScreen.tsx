// One ride: its map, timeline, receipt and rating.

import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { MapScreenLayout } from '../../components/map/MapScreenLayout';
import { getTripCoordinates, TripRoute } from '../../components/map/TripRoute';
import { RideLoader } from '../../components/RideLoader';
import { SplitRow } from '../../components/SplitRow';
import { RideStatusBadge } from '../../components/trips/RideStatusBadge';
import { TripActions } from '../../components/trips/TripActions';
import { TripPayment } from '../../components/trips/TripPayment';
import { TripRating } from '../../components/trips/TripRating';
import { TripTimeline } from '../../components/trips/TripTimeline';
import { getRideDestination } from '../../helpers/geometry';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import type { Ride } from '../../services/types';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>) {
  return (
    <RideLoader rideId={route.params.rideId}>
      {ride => <TripDetail ride={ride} />}
    </RideLoader>
  );
}

type TripDetailProps = {
  ride: Ride;
};

function TripDetail({ ride }: TripDetailProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const passengers = t('common.passengerCount', { count: ride.passengers });
  return (
    <MapScreenLayout
      focus={{ key: ride.id, coordinates: getTripCoordinates(ride) }}
      overlays={
        <TripRoute
          trip={ride}
          pickupStop={ride.pickupStop}
          dropoffStop={ride.dropoffStop}
          destination={getRideDestination(ride)}
        />
      }
      header={<BackButton isFloating />}
    >
      <SplitRow value={<RideStatusBadge ride={ride} />}>
        <AppText role="heading" variant="title">
          {formatDay(ride.boardedAt ?? ride.pickupFrom)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {ride.vehicle ? `${passengers} · ${ride.vehicle.plate}` : passengers}
        </AppText>
      </SplitRow>
      <TripTimeline ride={ride} />
      <TripPayment ride={ride} />
      <TripRating ride={ride} />
      <TripActions ride={ride} />
    </MapScreenLayout>
  );
}
