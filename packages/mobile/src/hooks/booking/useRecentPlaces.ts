// The places that the rider chose lately, except those that are saved too.

import { isSameCoordinate } from '../../helpers/geometry';
import type { TripEnd } from '../../stores/tripDraftStore';
import { useAppStore } from '../useAppContext';
import { useSavedPlaces } from '../useSavedPlaces';

export function useRecentPlaces(): TripEnd[] {
  const places = useAppStore('recentPlaces', state => state.places);
  const { data: savedPlaces = [] } = useSavedPlaces();
  return places.filter(
    place => !savedPlaces.some(saved => isSameCoordinate(saved, place))
  );
}
