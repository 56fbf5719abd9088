// The one thing that Home most needs to tell about the trip being planned.

import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import type { TripProblem } from '../../helpers/booking/tripEnds';
import {
  describeServicePause,
  describeTripProblem,
} from '../../helpers/booking/tripProblems';
import { useServiceStatus } from '../../hooks/booking/useServiceStatus';
import { useIsOnline } from '../../hooks/useAppContext';
import { useArea } from '../../hooks/useArea';
import { useFormatter } from '../../hooks/useFormatter';
import { Notice } from '../Notice';
import { LocationHint } from './LocationHint';
import { OfflineBookingNotice } from './OfflineBookingNotice';

type HomeNoticeProps = {
  problem: TripProblem | null;
  usesLocation: boolean;
};

export function HomeNotice({ problem, usesLocation }: HomeNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const area = useArea();
  const serviceStatus = useServiceStatus();
  const isOnline = useIsOnline();

  if (problem) {
    return (
      <Notice
        tone={problem.kind === 'outside' ? 'error' : 'warning'}
        {...describeTripProblem(problem, area.name, t, formatter)}
        action={{
          label: t(`booking.problem.change.${problem.end}`),
          onPress: () =>
            navigation.navigate('AddressSearch', { purpose: problem.end }),
        }}
      />
    );
  }
  if (!isOnline) {
    return <OfflineBookingNotice />;
  }
  if (serviceStatus?.isOpen === false) {
    return (
      <Notice
        tone="accent"
        icon={Moon}
        {...describeServicePause(serviceStatus.nextServiceAt, t, formatter)}
      />
    );
  }
  return usesLocation ? <LocationHint /> : null;
}
