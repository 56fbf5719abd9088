// The LISTEN/NOTIFY messages that tell every instance about a ride.
import type { Ride } from './rides.dto.js';

export const RIDE_CHANGED_CHANNEL = 'ride_changed';
export const RIDE_POSITION_CHANNEL = 'ride_position';

// PostgreSQL accepts payloads under 8,000 bytes.
const MAX_PAYLOAD_BYTES = 7999;

export interface RideNotification {
  rideId: string;
  version: number;
  /** Absent on a change, and for a position that exceeds the payload limit. */
  position?: Pick<
    Ride,
    'vehicle' | 'pickupEta' | 'dropoffEta' | 'remainingPolyline'
  >;
}

export function encodeRideNotification(notification: RideNotification): string {
  const payload = JSON.stringify(notification);
  return Buffer.byteLength(payload) <= MAX_PAYLOAD_BYTES
    ? payload
    : JSON.stringify({ ...notification, position: undefined });
}

export function decodeRideNotification(payload: string): RideNotification {
  return JSON.parse(payload) as RideNotification;
}
