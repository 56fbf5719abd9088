// Hands a place from address search or pin drop to whatever it was chosen for.

import { CommonActions, useNavigation } from '@react-navigation/native';

import type { PlacePurpose } from '../../navigation/types';
import type { TripEnd } from '../../stores/tripDraftStore';
import { useAppStore } from '../useAppContext';
import { useRequestLocation } from '../useRequestLocation';
import { useChooseTripEnd } from './useChooseTripEnd';

export function usePlaceSelection(params: PlacePurpose) {
  const navigation = useNavigation();
  const { chooseEnd } = useChooseTripEnd();
  const requestLocation = useRequestLocation();
  const addRecentPlace = useAppStore('recentPlaces', state => state.addPlace);

  /** Removes this purpose's search and pin screens, and shows `nextRoute`. */
  function leaveSelection(nextRoute: { name: string; params?: object } | null) {
    navigation.dispatch(state => {
      const remainingRoutes = state.routes.filter(
        route => !hasPurpose(route.params, params.purpose)
      );
      const routes =
        nextRoute && remainingRoutes.at(-1)?.name !== nextRoute.name
          ? [...remainingRoutes, nextRoute]
          : remainingRoutes;
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  }

  async function selectEnd(end: TripEnd | 'currentLocation') {
    if (params.purpose === 'savedPlace') {
      leaveSelection({
        name: 'AddSavedPlace',
        params: { place: end, label: params.label },
      });
      return;
    }
    const isTripReady = await chooseEnd(params.purpose, end);
    leaveSelection(isTripReady ? { name: 'Offers' } : null);
  }

  return {
    /** For a saved place, which needs no entry among the recent ones. */
    selectSavedPlace: (place: TripEnd) => selectEnd(place),
    selectPlace(place: TripEnd) {
      if (params.purpose !== 'savedPlace') {
        addRecentPlace(place);
      }
      return selectEnd(place);
    },
    async selectCurrentLocation() {
      await requestLocation();
      await selectEnd('currentLocation');
    },
  };
}

function hasPurpose(params: object | undefined, purpose: string): boolean {
  return (
    params !== undefined && 'purpose' in params && params.purpose === purpose
  );
}
