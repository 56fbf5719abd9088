// The middle of the ride's sheet: what the rider needs in the current phase.

import Clock from 'lucide-react-native/icons/clock';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCardName } from '../../helpers/cards';
import { getRidePhase } from '../../helpers/ride/ridePhase';
import { formatMinutesChange } from '../../helpers/ride/rideStatus';
import type { WalkGuidance } from '../../hooks/ride/useWalkGuidance';
import { useFormatter } from '../../hooks/useFormatter';
import { useRatingStatus } from '../../hooks/useRatingStatus';
import type { Ride } from '../../services/types';
import { spacing } from '../../theme';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { GivenRatingRow } from './GivenRatingRow';
import { LocationPromptRow } from './LocationPromptRow';
import { OnBoardTimeline } from './OnBoardTimeline';
import { PaymentRow } from './PaymentRow';
import { VehicleCard } from './VehicleCard';
import { NextStepCard, WalkToStopRow } from './WalkDirections';

type RideDetailsProps = {
  ride: Ride;
  guidance: WalkGuidance;
};

export function RideDetails(props: RideDetailsProps) {
  switch (getRidePhase(props.ride)) {
    case 'walk':
      return <WalkDetails {...props} />;
    case 'approach':
    case 'arrived':
      return <ApproachDetails {...props} />;
    case 'onBoard':
      return <OnBoardDetails {...props} />;
    case 'droppedOff':
      return <DroppedOffDetails {...props} />;
    default:
      return (
        <ListGroup>
          <PaymentRow ride={props.ride} />
        </ListGroup>
      );
  }
}

function WalkDetails({ ride, guidance }: RideDetailsProps) {
  const { t } = useTranslation();
  const { formatMoney, formatTimeRange } = useFormatter();
  const { amountCents, methodBrand, methodLast4 } = ride.payment;
  return (
    <View style={styles.details}>
      <NextStepCard guidance={guidance} />
      {ride.vehicle && <VehicleCard vehicle={ride.vehicle} isWaiting={false} />}
      <View>
        <ListRow
          icon={Clock}
          iconTone="neutral"
          title={t('ride.pickupWindow', {
            window: formatTimeRange(ride.pickupFrom, ride.pickupTo),
          })}
          subtitle={t('ride.payment.reserved', {
            amount: formatMoney(amountCents),
            card: formatCardName(methodBrand, methodLast4),
          })}
        />
        <LocationPromptRow />
      </View>
    </View>
  );
}

function ApproachDetails({ ride, guidance }: RideDetailsProps) {
  const isWaiting = getRidePhase(ride) === 'arrived';
  return (
    <View style={styles.details}>
      {ride.vehicle && (
        <VehicleCard vehicle={ride.vehicle} isWaiting={isWaiting} />
      )}
      <View>
        <WalkToStopRow guidance={guidance} />
        <LocationPromptRow />
      </View>
    </View>
  );
}

function OnBoardDetails({ ride }: RideDetailsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const change = formatMinutesChange(ride.poolingDelayMinutes, formatter);
  return (
    <View style={styles.onBoardDetails}>
      {ride.poolingDelayMinutes !== 0 && (
        <Notice
          tone={ride.poolingDelayMinutes > 0 ? 'warning' : 'success'}
          icon={UsersRound}
          message={t('ride.poolingNote', { change })}
        />
      )}
      <OnBoardTimeline ride={ride} />
    </View>
  );
}

function DroppedOffDetails({ ride, guidance }: RideDetailsProps) {
  const ratingStatus = useRatingStatus(ride);
  return (
    <View style={styles.details}>
      <NextStepCard guidance={guidance} />
      <View>
        <PaymentRow ride={ride} />
        {'rating' in ratingStatus && <GivenRatingRow status={ratingStatus} />}
        <LocationPromptRow />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The last row brings its own padding.
  details: { gap: 6, marginBottom: -6 },
  onBoardDetails: { gap: spacing.s },
});
