// What a rider needs from the vehicle and from the walking routes.
import { z } from 'zod';

export const walkingSpeedSchema = z.enum(['normal', 'slow']);

export const MAX_CHILD_SEAT_COUNT = 2;

export const mobilityNeedsSchema = z
  .object({
    requiresWheelchairAccess: z.boolean(),
    childSeatCount: z.int().min(0).max(MAX_CHILD_SEAT_COUNT),
    stepFree: z.boolean(),
    walkingSpeed: walkingSpeedSchema,
  })
  .meta({ id: 'MobilityNeeds' });

export type MobilityNeeds = z.infer<typeof mobilityNeedsSchema>;

export const DEFAULT_MOBILITY_NEEDS: MobilityNeeds = {
  requiresWheelchairAccess: false,
  childSeatCount: 0,
  stepFree: false,
  walkingSpeed: 'normal',
};

/** Applies the rule that wheelchair access implies step-free routes. */
export function normalizeMobilityNeeds(needs: MobilityNeeds): MobilityNeeds {
  return {
    ...needs,
    stepFree: needs.stepFree || needs.requiresWheelchairAccess,
  };
}
