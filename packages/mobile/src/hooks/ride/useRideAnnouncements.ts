// Tells a screen reader of phase changes, and of the ETA at 5, 2 and 0 minutes.

import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getRidePhase, type RidePhase } from '../../helpers/ride/ridePhase';
import {
  getNextEta,
  isPositionDelayed,
  mergeVehicleTrack,
} from '../../helpers/ride/vehicleTrack';
import { getMinutesBetween } from '../../helpers/time';
import type { Ride } from '../../services/types';
import { useAppStore } from '../useAppContext';
import { useVehiclePosition } from './useVehicleTrack';

const ETA_THRESHOLD_MINUTES = [0, 2, 5];
const ETA_SUBJECTS: Partial<Record<RidePhase, 'pickup' | 'dropoff'>> = {
  approach: 'pickup',
  onBoard: 'dropoff',
};

export function useRideAnnouncements(ride: Ride | undefined) {
  usePhaseAnnouncement(ride);
  useEtaAnnouncement(ride);
}

function usePhaseAnnouncement(ride: Ride | undefined) {
  const { t } = useTranslation();
  // The phase that the app was launched in is not a change.
  const announcedKey = useRef(ride && getPhaseKey(ride));

  useEffect(() => {
    if (ride && getPhaseKey(ride) !== announcedKey.current) {
      announcedKey.current = getPhaseKey(ride);
      queueAnnouncement(
        t(`ride.announcements.${getRidePhase(ride)}`, {
          pickupStop: ride.pickupStop.name,
          dropoffStop: ride.dropoffStop.name,
          destination: ride.destAddress,
        })
      );
    }
  }, [ride, t]);
}

function useEtaAnnouncement(ride: Ride | undefined) {
  const { t } = useTranslation();
  const getServerTime = useAppStore('connection', state => state.getServerTime);
  const announcedKeys = useRef(new Set<string>());

  const minutes = useVehiclePosition(ride?.id ?? '', position => {
    const track = ride && mergeVehicleTrack(ride, position);
    return track && !isPositionDelayed(track, getServerTime())
      ? getMinutesBetween(getServerTime(), getNextEta(ride, track))
      : null;
  });

  useEffect(() => {
    const subject = ride && ETA_SUBJECTS[getRidePhase(ride)];
    if (!subject || typeof minutes !== 'number') {
      return;
    }
    const threshold = ETA_THRESHOLD_MINUTES.find(limit => minutes <= limit);
    // An ETA that wavers around a threshold is told once; a detour starts anew.
    const key = [getPhaseKey(ride), ride.poolingDelayMinutes, threshold].join();
    if (threshold !== undefined && !announcedKeys.current.has(key)) {
      announcedKeys.current.add(key);
      queueAnnouncement(t(`ride.announcements.${subject}`, { count: minutes }));
    }
  }, [ride, minutes, t]);
}

function getPhaseKey(ride: Ride): string {
  return `${ride.id}/${getRidePhase(ride)}`;
}

/** A phase and its ETA can be due together, and must not cut each other off. */
function queueAnnouncement(message: string) {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });
}
