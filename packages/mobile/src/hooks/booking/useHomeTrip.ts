// The trip draft as Home shows it: its fields, and what keeps it from offers.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  findTripProblem,
  getEndCoordinates,
} from '../../helpers/booking/tripEnds';
import type { DraftEnd, TripEnd } from '../../stores/tripDraftStore';
import { useAppStore } from '../useAppContext';
import { useArea } from '../useArea';
import { useChooseTripEnd } from './useChooseTripEnd';
import { isLocationRuledOut, useRiderLocation } from './useRiderLocation';

export function useHomeTrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const area = useArea();
  const draft = useAppStore('tripDraft', state => state);
  const { status, position } = useRiderLocation();
  const { chooseEnd, prepareTrip } = useChooseTripEnd();

  function getEndName(end: DraftEnd): string | null {
    if (end !== 'currentLocation') {
      return end?.name ?? null;
    }
    return isLocationRuledOut(status) ? null : t('booking.currentLocation');
  }

  async function showOffersIfReady(isTripReady: Promise<boolean>) {
    if (await isTripReady) {
      navigation.navigate('Offers');
    }
  }

  const names = {
    origin: getEndName(draft.origin),
    destination: getEndName(draft.destination),
  };
  const coordinates = getEndCoordinates(draft, position);
  const isUntouched = draft.origin === 'currentLocation' && !draft.destination;
  const problem = isUntouched ? null : findTripProblem(coordinates, area);
  const openRole =
    names.destination && (!names.origin || problem?.end === 'origin')
      ? 'origin'
      : 'destination';

  return {
    names,
    problem,
    isUntouched,
    isReady: Boolean(names.origin && names.destination && !problem),
    usesLocation: [draft.origin, draft.destination].includes('currentLocation'),
    endCoordinates: Object.values(coordinates).filter(end => end !== null),
    /** The ends that are places; the current location has the blue dot. */
    places: getEndCoordinates(draft, null),
    clearTrip: draft.resetDraft,
    /** Fills the end that is still missing, by default the destination. */
    choosePlace: (place: TripEnd) =>
      showOffersIfReady(chooseEnd(openRole, place)),
    showOffers: () => showOffersIfReady(prepareTrip()),
  };
}
