// One ride in the Trips list: date, state, route and fare.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getRideDestination,
  getRideOrigin,
  isSameCoordinate,
} from '../../helpers/geometry';
import { isRideActive } from '../../helpers/rideStates';
import { useFormatter } from '../../hooks/useFormatter';
import type { Coordinate } from '../../platform/map';
import type { Ride, SavedPlace } from '../../services/types';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SplitRow } from '../SplitRow';
import { Touchable } from '../Touchable';
import { TripEndIcon } from '../TripEndIcon';
import { getRideStatus, RideStatusBadge } from './RideStatusBadge';

type TripCardProps = {
  ride: Ride;
  /** A trip end that is one of these is shown by its label. */
  savedPlaces: SavedPlace[];
  onPress: () => void;
};

export function TripCard({ ride, savedPlaces, onPress }: TripCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function findLabel(coordinate: Coordinate) {
    return savedPlaces.find(place => isSameCoordinate(place, coordinate))
      ?.label;
  }

  const origin = findLabel(getRideOrigin(ride)) ?? ride.originAddress;
  const destination = findLabel(getRideDestination(ride)) ?? ride.destAddress;
  const time = formatter.formatDayAndTime(ride.boardedAt ?? ride.pickupFrom);
  const fare = formatter.formatMoney(ride.chargedCents);
  const status = t(`trips.status.${getRideStatus(ride)}`);

  return (
    <Touchable
      aria-label={t('trips.summary', {
        time,
        status,
        origin,
        destination,
        fare,
      })}
      onPress={onPress}
    >
      <Card isSelected={isRideActive(ride)} style={styles.card}>
        <SplitRow value={<RideStatusBadge ride={ride} />}>
          <AppText variant="caption" color="secondaryText">
            {time}
          </AppText>
        </SplitRow>
        <SplitRow
          align="flex-end"
          value={<AppText variant="label">{fare}</AppText>}
        >
          <TripEndRow end="origin" name={origin} />
          <TripEndRow end="destination" name={destination} />
        </SplitRow>
      </Card>
    </Touchable>
  );
}

type TripEndRowProps = {
  end: 'origin' | 'destination';
  name: string;
};

function TripEndRow({ end, name }: TripEndRowProps) {
  return (
    <View style={styles.end}>
      <TripEndIcon end={end} />
      <AppText style={styles.endName}>{name}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: 14 },
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    marginTop: spacing.xs,
  },
  endName: { flex: 1 },
});
