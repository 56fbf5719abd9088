// The default mobility needs, and words for those that a rider has.

import type { TFunction } from 'i18next';

import type { MobilityNeeds } from '../services/types';

export const NO_MOBILITY_NEEDS: MobilityNeeds = {
  requiresWheelchairAccess: false,
  childSeatCount: 0,
  stepFree: false,
  walkingSpeed: 'normal',
};

export function isStepFree(needs: MobilityNeeds): boolean {
  return needs.stepFree || needs.requiresWheelchairAccess;
}

/** The needs that rule out vehicles. */
export function listVehicleNeeds(needs: MobilityNeeds, t: TFunction): string[] {
  return [
    needs.requiresWheelchairAccess && t('booking.needs.wheelchair'),
    needs.childSeatCount > 0 &&
      t('booking.needs.childSeatCount', { count: needs.childSeatCount }),
  ].filter(label => label !== false);
}

export function listMobilityNeeds(
  needs: MobilityNeeds,
  t: TFunction
): string[] {
  return [
    ...listVehicleNeeds(needs, t),
    needs.stepFree &&
      !needs.requiresWheelchairAccess &&
      t('booking.needs.stepFree'),
    needs.walkingSpeed === 'slow' && t('booking.needs.slowWalking'),
  ].filter(label => label !== false);
}
