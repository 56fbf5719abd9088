// Words for a trip that cannot be offered, whether app or server found out.

import type { TFunction } from 'i18next';

import { hasErrorCode } from '../../services/errors';
import type { Formatter } from '../formatter';
import { MIN_TRIP_DISTANCE_M, type TripProblem } from './tripEnds';

export function parseTripProblem(error: unknown): TripProblem | null {
  if (hasErrorCode(error, 'trip_too_short')) {
    return { kind: 'tooShort', end: 'destination' };
  }
  if (hasErrorCode(error, 'outside_service_area', 'no_stop_nearby')) {
    return {
      kind: error.body.code === 'no_stop_nearby' ? 'noStop' : 'outside',
      end: error.body.field === 'from' ? 'origin' : 'destination',
    };
  }
  return null;
}

export function describeTripProblem(
  { kind, end }: TripProblem,
  areaName: string,
  t: TFunction,
  { formatDistance }: Formatter
) {
  const messages = {
    outside: t(`booking.problem.outside.${end}`, { area: areaName }),
    tooShort: t('booking.problem.tooShort', {
      distance: formatDistance(MIN_TRIP_DISTANCE_M),
    }),
    noStop: t(`booking.problem.noStop.${end}`),
  };
  return { title: t(`booking.problem.${kind}Title`), message: messages[kind] };
}

export function describeServicePause(
  nextServiceAt: string | null | undefined,
  t: TFunction,
  { formatDayAndTime }: Formatter
) {
  return {
    title: t('booking.service.closedTitle'),
    message: nextServiceAt
      ? t('booking.service.nextService', {
          time: formatDayAndTime(nextServiceAt),
        })
      : t('booking.service.noNextService'),
  };
}
