// Groups rides for the Trips list.

import type { Ride } from '../services/types';
import { isRideActive } from './rideStates';

export interface RideSection {
  title: string;
  data: Ride[];
}

/** The active ride comes first, then one section per month, in the given order. */
export function groupRides(
  rides: Ride[],
  upcomingTitle: string,
  formatMonth: (instant: string) => string
): RideSection[] {
  const ridesByTitle = new Map<string, Ride[]>([[upcomingTitle, []]]);
  for (const ride of rides) {
    const title = isRideActive(ride)
      ? upcomingTitle
      : formatMonth(ride.pickupFrom);
    ridesByTitle.set(title, [...(ridesByTitle.get(title) ?? []), ride]);
  }
  return Array.from(ridesByTitle, ([title, data]) => ({ title, data })).filter(
    section => section.data.length > 0
  );
}
