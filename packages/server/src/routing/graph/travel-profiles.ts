// The cost functions of the ways to travel on the street graph.
import type { EdgeRecord } from './street-graph.js';

export interface TravelProfile {
  /** Returns the cost of one metre of `edge`, or Infinity if it is closed. */
  getCostPerMetre(edge: EdgeRecord, isForward: boolean): number;
  /** Components apart from the largest are ignored below this length. */
  minComponentLengthM: number;
}

export const WALKING_PROFILE: TravelProfile = {
  getCostPerMetre: edge => (edge.allowsFoot ? edge.footPenalty : Infinity),
  // A district may be cut off for pedestrians, by a river for example.
  minComponentLengthM: 5000,
};

export const STEP_FREE_PROFILE: TravelProfile = {
  ...WALKING_PROFILE,
  getCostPerMetre: (edge, isForward) =>
    edge.isStepFree
      ? WALKING_PROFILE.getCostPerMetre(edge, isForward)
      : Infinity,
};

/** The cost is the driving time in seconds. */
export const DRIVING_PROFILE: TravelProfile = {
  getCostPerMetre: (edge, isForward) =>
    edge.allowsCar && (isForward || !edge.isOneWay)
      ? 3.6 / edge.speedKmh
      : Infinity,
  // A vehicle must be able to drive from every stop to every other.
  minComponentLengthM: Infinity,
};
