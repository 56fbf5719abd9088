// The headline of a ride: where it stands, in a title and one more line.

import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Ride } from '../../services/types';
import type { Tone } from '../../theme';
import type { Formatter, Instant } from '../formatter';
import { getMinutesBetween, toTimestamp } from '../time';
import { getRidePhase } from './ridePhase';
import {
  getNextEta,
  getPositionAgeMs,
  isPositionDelayed,
  type VehicleTrack,
} from './vehicleTrack';
import type { WalkProgress } from './walkProgress';

/** From this age on, a position's age is told in minutes. */
const MAX_AGE_IN_SECONDS = 120;

const ENDING_SYMBOLS = {
  cancelledByRider: { icon: CircleX, tone: 'neutral' },
  cancelledByOperator: { icon: TriangleAlert, tone: 'error' },
  noShow: { icon: ClockAlert, tone: 'warning' },
} as const;

export interface RideStatus {
  title: string;
  detail: string;
  badge?: { label: string; tone: Tone };
  isPositionDelayed?: boolean;
  /** Absent for a ride that ended before the drop-off. */
  progress?: JourneyProgress;
  /** Present for a ride that ended before the drop-off. */
  symbol?: { icon: LucideIcon; tone: Tone };
}

export interface JourneyProgress {
  /** 0 walk to the stop, 1 wait, 2 ride, 3 final walk. */
  legIndex: number;
  fraction: number;
}

interface StatusInput {
  ride: Ride;
  track: VehicleTrack;
  walk: WalkProgress;
  serverTime: number;
  t: TFunction;
  formatter: Formatter;
}

export function describeRideStatus(input: StatusInput): RideStatus {
  const { ride, t } = input;
  const phase = getRidePhase(ride);
  switch (phase) {
    case 'walk':
      return describeWalkToStop(input);
    case 'approach':
      return describeApproach(input);
    case 'arrived':
      return describeArrival(input);
    case 'onBoard':
      return describeOnBoard(input);
    case 'droppedOff':
      return describeFinalWalk(input);
    default:
      return {
        symbol: ENDING_SYMBOLS[phase],
        title: t(`ride.ended.${phase}.title`),
        detail: t(`ride.ended.${phase}.detail`, {
          destination: ride.destAddress,
          stop: ride.pickupStop.name,
        }),
      };
  }
}

/** "+6 min" or "−2 min" */
export function formatMinutesChange(minutes: number, formatter: Formatter) {
  return (minutes < 0 ? '−' : '+') + formatter.formatMinutes(Math.abs(minutes));
}

function describeWalkToStop({ ride, walk, t, formatter }: StatusInput) {
  const stop = ride.pickupStop.name;
  const progress = { legIndex: 0, fraction: walk.fraction };
  if (walk.status === 'arrived') {
    return {
      title: t('ride.status.atStop'),
      detail: t('ride.status.waitAt', { stop }),
      progress,
    };
  }
  return {
    title: t('ride.status.walk', {
      minutes: formatter.formatMinutes(walk.remainingMinutes),
    }),
    detail: t('ride.status.walkDetail', {
      stop,
      distance: formatter.formatDistance(walk.remainingM),
    }),
    progress,
  };
}

function describeApproach(input: StatusInput): RideStatus {
  const { ride, track, serverTime, t } = input;
  const eta = getNextEta(ride, track);
  const fraction = getElapsedFraction(ride.createdAt, eta, serverTime);
  return {
    detail: t('ride.status.waitAt', { stop: ride.pickupStop.name }),
    progress: { legIndex: 1, fraction },
    ...describeEta('arriving', getMinutesBetween(ride.pickupTo, eta), input),
  };
}

function describeArrival({ ride, t, formatter }: StatusInput): RideStatus {
  return {
    title: t('ride.status.arrived'),
    detail: t('ride.status.waitsUntil', {
      stop: ride.pickupStop.name,
      time: formatter.formatTime(ride.vehicleWaitsUntil ?? ride.pickupTo),
    }),
    progress: { legIndex: 1, fraction: 1 },
  };
}

function describeOnBoard(input: StatusInput): RideStatus {
  const { ride, track, serverTime, t, formatter } = input;
  const start = ride.boardedAt ?? ride.pickupFrom;
  const fraction = getElapsedFraction(start, track.dropoffEta, serverTime);
  return {
    detail: t('ride.status.dropoffDetail', {
      stop: ride.dropoffStop.name,
      time: formatter.formatTime(track.dropoffEta),
    }),
    progress: { legIndex: 2, fraction },
    ...describeEta('dropoff', ride.poolingDelayMinutes, input),
  };
}

function describeFinalWalk({ ride, walk, t, formatter }: StatusInput) {
  const progress = { legIndex: 3, fraction: walk.fraction };
  if (walk.status === 'arrived') {
    const title = t('ride.status.atDestination');
    return { title, detail: ride.destAddress, progress };
  }
  return {
    title: t('ride.status.almostThere'),
    detail: t('ride.status.finalWalkDetail', {
      minutes: formatter.formatMinutes(walk.remainingMinutes),
      destination: ride.destAddress,
      distance: formatter.formatDistance(walk.remainingM),
    }),
    progress,
  };
}

/** Counts minutes while positions are live, else names the last estimate. */
function describeEta(
  subject: 'arriving' | 'dropoff',
  delayMinutes: number,
  { ride, track, serverTime, t, formatter }: StatusInput
) {
  const eta = getNextEta(ride, track);
  if (isPositionDelayed(track, serverTime)) {
    return {
      title: t(`ride.status.${subject}About`, {
        time: formatter.formatTime(eta),
      }),
      detail: describePositionAge(getPositionAgeMs(track, serverTime), t),
      isPositionDelayed: true,
    };
  }

  const minutes = getMinutesBetween(serverTime, eta);
  const badge: RideStatus['badge'] = {
    label:
      delayMinutes === 0
        ? t('ride.status.onTime')
        : formatMinutesChange(delayMinutes, formatter),
    tone: delayMinutes > 0 ? 'warning' : 'success',
  };
  return {
    title: t(`ride.status.${subject}${minutes === 0 ? 'Now' : 'In'}`, {
      minutes: formatter.formatMinutes(minutes),
    }),
    badge,
  };
}

function describePositionAge(ageMs: number, t: TFunction): string {
  const seconds = Math.floor(ageMs / 1000);
  return seconds < MAX_AGE_IN_SECONDS
    ? t('ride.status.lastUpdateSeconds', { count: seconds })
    : t('ride.status.lastUpdateMinutes', { count: Math.floor(seconds / 60) });
}

function getElapsedFraction(start: Instant, end: Instant, time: number) {
  const durationMs = Math.max(toTimestamp(end) - toTimestamp(start), 1);
  return Math.min(Math.max((time - toTimestamp(start)) / durationMs, 0), 1);
}
