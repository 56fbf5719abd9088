// Words and icons for the steps of a walk.

import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Stairs from 'lucide-react-native/icons/stairs-arrow-up-right';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { WalkingStep } from '../../services/types';
import type { Formatter } from '../formatter';
import type { Walk, WalkProgress } from './walkProgress';

const MANEUVER_ICONS: Record<WalkingStep['maneuver'], LucideIcon> = {
  depart: Footprints,
  straight: ArrowUp,
  slight_left: ArrowUpLeft,
  left: CornerUpLeft,
  sharp_left: ArrowDownLeft,
  slight_right: ArrowUpRight,
  right: CornerUpRight,
  sharp_right: ArrowDownRight,
  u_turn: Undo2,
  stairs: Stairs,
  arrive: MapPin,
};

export interface WalkInstruction {
  icon: LucideIcon;
  title: string;
  subtitle: string | null;
}

export function describeStep(
  step: WalkingStep,
  targetName: string,
  t: TFunction,
  { formatDistance }: Formatter
): WalkInstruction {
  const distance = formatDistance(step.distanceM);
  const distanceKey = step.maneuver === 'depart' ? 'forDistance' : 'then';
  return {
    icon: MANEUVER_ICONS[step.maneuver],
    title: describeManeuver(step, targetName, t),
    subtitle:
      step.maneuver === 'arrive'
        ? null
        : t(`ride.walk.${distanceKey}`, { distance }),
  };
}

/** What the rider should do next; null once there is nothing left to do. */
export function describeNextStep(
  { route, target }: Walk,
  progress: WalkProgress,
  t: TFunction,
  formatter: Formatter
): WalkInstruction | null {
  const step = route.steps[progress.nextStepIndex];
  if (!step) {
    return null;
  }
  const instruction = describeStep(step, target.name, t, formatter);

  switch (progress.status) {
    case 'arrived':
      return null;
    case 'untracked':
      return instruction;
    case 'onRoute':
      if (step.maneuver === 'arrive') {
        return describeLastStretch(route, progress, t, formatter);
      }
      return {
        ...instruction,
        subtitle: t('ride.walk.inDistance', {
          distance: formatter.formatDistance(progress.distanceToStepM),
        }),
      };
    case 'offRoute':
      return {
        icon: Undo2,
        title: t('ride.walk.returnToRoute'),
        subtitle: t('ride.walk.distanceToRoute', {
          distance: formatter.formatDistance(progress.distanceToRouteM),
        }),
      };
  }
}

function describeLastStretch(
  { steps }: Walk['route'],
  { nextStepIndex, distanceToStepM }: WalkProgress,
  t: TFunction,
  { formatDistance }: Formatter
): WalkInstruction {
  const street = steps[nextStepIndex - 1]?.streetName;
  return {
    icon: ArrowUp,
    title: street
      ? t('ride.walk.follow', { street })
      : t('ride.walk.followPath'),
    subtitle: t('ride.walk.forDistance', {
      distance: formatDistance(distanceToStepM),
    }),
  };
}

function describeManeuver(
  { maneuver, streetName: street }: WalkingStep,
  target: string,
  t: TFunction
): string {
  if (maneuver === 'arrive') {
    return t('ride.walk.arrive', { target });
  }
  const instruction = t(`ride.walk.maneuvers.${maneuver}`);
  if (!street || maneuver === 'stairs' || maneuver === 'u_turn') {
    return instruction;
  }
  return maneuver === 'depart'
    ? t('ride.walk.departOn', { street })
    : t('ride.walk.onto', { instruction, street });
}
