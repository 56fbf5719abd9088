// Puts a chosen place into the trip draft, and decides whether offers follow.

import {
  findTripProblem,
  getEndCoordinates,
} from '../../helpers/booking/tripEnds';
import type { DraftEnd, TripEndRole } from '../../stores/tripDraftStore';
import { useAppContext } from '../useAppContext';
import { useArea } from '../useArea';
import { getLocationStatus, isLocationRuledOut } from './useRiderLocation';

export function useChooseTripEnd() {
  const { location, tripDraft } = useAppContext().stores;
  const area = useArea();

  /**
   * Asks for the location when the trip first depends on it.
   * @returns Whether offers can be requested for the draft.
   */
  async function prepareTrip(): Promise<boolean> {
    const { origin, destination } = tripDraft.getState();
    if (!origin || !destination) {
      return false;
    }
    if (origin === 'currentLocation' || destination === 'currentLocation') {
      if (location.getState().permission === 'undetermined') {
        await location.getState().requestPermission();
      }
      if (isLocationRuledOut(getLocationStatus(location.getState()))) {
        return false;
      }
    }
    const { coordinate } = location.getState();
    const coordinates = getEndCoordinates({ origin, destination }, coordinate);
    return findTripProblem(coordinates, area) === null;
  }

  /** @returns Whether offers can be requested for the changed draft. */
  function chooseEnd(role: TripEndRole, end: DraftEnd): Promise<boolean> {
    tripDraft.getState().updateDraft({ [role]: end });
    return prepareTrip();
  }

  return { chooseEnd, prepareTrip };
}
