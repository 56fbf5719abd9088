// Passengers and mobility needs of the trip; passengers outnumber child seats.

import { NO_MOBILITY_NEEDS } from '../../helpers/mobilityNeeds';
import type { MobilityNeeds } from '../../services/types';
import { useAppStore } from '../useAppContext';
import { useUser } from '../useUser';

export function useTripOptions() {
  const { data: user, isLoading: isProfileLoading } = useUser();
  const draft = useAppStore('tripDraft', state => state);
  const mobilityNeeds =
    draft.mobilityNeeds ?? user?.mobilityNeeds ?? NO_MOBILITY_NEEDS;

  function setPassengers(passengers: number) {
    draft.updateDraft({
      passengers,
      mobilityNeeds:
        mobilityNeeds.childSeatCount < passengers
          ? draft.mobilityNeeds
          : { ...mobilityNeeds, childSeatCount: passengers - 1 },
    });
  }

  return {
    passengers: Math.max(draft.passengers, mobilityNeeds.childSeatCount + 1),
    mobilityNeeds,
    isProfileLoading,
    setPassengers,
    setMobilityNeeds: (needs: MobilityNeeds) =>
      draft.updateDraft({ mobilityNeeds: needs }),
  };
}
