// The rest of the journey as seen from on board, with live times.

import { useTranslation } from 'react-i18next';

import { addMinutes } from '../../helpers/time';
import { useVehicleTrack } from '../../hooks/ride/useVehicleTrack';
import { useFormatter } from '../../hooks/useFormatter';
import type { Ride } from '../../services/types';
import { Card } from '../Card';
import { Timeline } from '../Timeline';

type OnBoardTimelineProps = {
  ride: Ride;
};

export function OnBoardTimeline({ ride }: OnBoardTimelineProps) {
  const { t } = useTranslation();
  const { formatDistance, formatMinutes, formatTime } = useFormatter();
  const { dropoffEta } = useVehicleTrack(ride);
  const { minutes, distanceM } = ride.walkFromStop;

  return (
    <Card>
      <Timeline
        items={[
          {
            marker: 'stop',
            title: t('ride.timeline.pickedUp'),
            detail: ride.pickupStop.name,
            time: formatTime(ride.boardedAt ?? ride.pickupFrom),
            leg: 'ride',
          },
          {
            marker: 'stop',
            title: ride.dropoffStop.name,
            detail: t('ride.timeline.dropoffStop'),
            time: formatTime(dropoffEta),
            leg: 'walk',
          },
          {
            marker: 'destination',
            title: ride.destAddress,
            detail: t('ride.timeline.walk', {
              minutes: formatMinutes(Math.max(minutes, 1)),
              distance: formatDistance(distanceM),
            }),
            time: formatTime(addMinutes(dropoffEta, minutes)),
          },
        ]}
      />
    </Card>
  );
}
