// Places that the rider chose lately, newest first.

import type { Coordinate } from '../platform/map';
import type { KeyValueStorage } from '../platform/types';
import { isSameCoordinate } from '../helpers/geometry';
import { createPersistedStore } from './persistedStore';
import type { TripEnd } from './tripDraftStore';

const MAX_PLACE_COUNT = 8;

export interface RecentPlacesState {
  places: TripEnd[];
  addPlace(place: TripEnd): void;
  removePlace(coordinate: Coordinate): void;
}

export function createRecentPlacesStore(storage: KeyValueStorage) {
  return createPersistedStore<RecentPlacesState>(
    { storage, key: 'recentPlaces' },
    (set, get) => {
      function getPlacesExcept(coordinate: Coordinate) {
        return get().places.filter(
          place => !isSameCoordinate(place, coordinate)
        );
      }

      return {
        places: [],
        addPlace: place =>
          set({
            places: [place, ...getPlacesExcept(place)].slice(
              0,
              MAX_PLACE_COUNT
            ),
          }),
        removePlace: coordinate => set({ places: getPlacesExcept(coordinate) }),
      };
    }
  );
}
