// Groups of ride states.

import type { Ride } from '../services/types';

const ACTIVE_STATES: Ride['state'][] = [
  'booked',
  'vehicle_approaching',
  'on_board',
];

export function isRideActive(ride: Ride): boolean {
  return ACTIVE_STATES.includes(ride.state);
}
