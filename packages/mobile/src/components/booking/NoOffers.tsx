// Says why there are no offers, and what the rider can do next.

import { useNavigation } from '@react-navigation/native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Moon from 'lucide-react-native/icons/moon';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripProblem } from '../../helpers/booking/tripEnds';
import {
  describeServicePause,
  describeTripProblem,
  parseTripProblem,
} from '../../helpers/booking/tripProblems';
import { getErrorMessage } from '../../helpers/errorMessages';
import { isStepFree, listVehicleNeeds } from '../../helpers/mobilityNeeds';
import { useTripOptions } from '../../hooks/booking/useTripOptions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useArea } from '../../hooks/useArea';
import { useFormatter } from '../../hooks/useFormatter';
import { useSupportContact } from '../../hooks/useSupportContact';
import { hasErrorCode, NetworkError } from '../../services/errors';
import type { TripEndRole } from '../../stores/tripDraftStore';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

const PROBLEM_ICONS = {
  outside: MapPinOff,
  tooShort: Footprints,
  noStop: RouteOff,
};

type Explanation = ComponentProps<typeof EmptyState>;

type NoOffersProps = {
  /** The end that is the current location, while that cannot be determined. */
  missingEnd: TripEndRole | null;
  /** Null if the server answered with an empty list. */
  error: Error | null;
  isRetrying: boolean;
  onRetry: () => void;
};

export function NoOffers({
  missingEnd,
  error,
  isRetrying,
  onRetry,
}: NoOffersProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const area = useArea();
  const { phone, callSupport } = useSupportContact();
  const { mobilityNeeds } = useTripOptions();
  const retryAction = {
    label: t('common.retry'),
    isLoading: isRetrying,
    onPress: onRetry,
  };

  function createChangeAction(end: TripEndRole) {
    return {
      label: t(`booking.problem.change.${end}`),
      onPress: () => navigation.navigate('AddressSearch', { purpose: end }),
    };
  }

  function explainMissingLocation(end: TripEndRole): Explanation {
    return {
      icon: LocateOff,
      title: t('booking.offers.noLocationTitle'),
      message: t('booking.offers.noLocation'),
      action: createChangeAction(end),
    };
  }

  function explainEmptyList(): Explanation {
    const needs = listVehicleNeeds(mobilityNeeds, t).join(', ');
    return {
      icon: needs ? Accessibility : undefined,
      title: t('booking.offers.noVehicleTitle'),
      message: needs
        ? t('booking.offers.noSuitableVehicle', { needs })
        : t('booking.offers.noVehicle'),
      action: retryAction,
    };
  }

  function explainProblem(problem: TripProblem): Explanation {
    const { title, message } = describeTripProblem(
      problem,
      area.name,
      t,
      formatter
    );
    const isDueToStairs =
      problem.kind === 'noStop' && isStepFree(mobilityNeeds);
    return {
      icon: PROBLEM_ICONS[problem.kind],
      title,
      message: isDueToStairs
        ? `${message} ${t('booking.problem.stepFreeOnly')}`
        : message,
      action: createChangeAction(problem.end),
    };
  }

  function explainError(): Explanation {
    const problem = parseTripProblem(error);
    if (problem) {
      return explainProblem(problem);
    }
    if (hasErrorCode(error, 'outside_service_hours')) {
      return {
        icon: Moon,
        ...describeServicePause(error.body.nextServiceAt, t, formatter),
        action: retryAction,
      };
    }
    if (error instanceof NetworkError) {
      return {
        icon: WifiOff,
        title: t('booking.offline.title'),
        message: t('booking.offline.message', { phone }),
        action: retryAction,
        children: (
          <Button
            variant="plain"
            label={t('common.callSupport')}
            onPress={callSupport}
          />
        ),
      };
    }
    return {
      icon: CloudAlert,
      title: t('booking.offers.unavailableTitle'),
      message: getErrorMessage(error, t),
      action: retryAction,
    };
  }

  function explainCause(): Explanation {
    if (missingEnd) {
      return explainMissingLocation(missingEnd);
    }
    return error ? explainError() : explainEmptyList();
  }

  const explanation = explainCause();
  useAnnouncement(`${explanation.title}. ${explanation.message}`);
  return <EmptyState isCompact tone="warning" {...explanation} />;
}
