// Adds, renames and deletes saved places.

import { useMutation } from '@tanstack/react-query';

import { ignoreNotFound } from '../../services/errors';
import { queryKeys } from '../../services/queryKeys';
import {
  createSavedPlace,
  deleteSavedPlace,
  renameSavedPlace,
} from '../../services/savedPlaces';
import type { SavedPlace } from '../../services/types';
import type { TripEnd } from '../../stores/tripDraftStore';
import { useAppContext } from '../useAppContext';
import { useListUpdate } from './useListUpdate';

export function useAddSavedPlace({ name, lat, lng }: TripEnd) {
  const { api } = useAppContext();
  const updateList = useListUpdate<SavedPlace>(queryKeys.savedPlaces);
  return useMutation({
    mutationFn: (label: string) =>
      createSavedPlace(api, { label, address: name, lat, lng }),
    onSuccess: added => updateList(places => [...places, added]),
  });
}

export function useRenameSavedPlace({ id }: SavedPlace) {
  const { api } = useAppContext();
  const updateList = useListUpdate<SavedPlace>(queryKeys.savedPlaces);
  return useMutation({
    mutationFn: (label: string) => renameSavedPlace(api, id, label),
    onSuccess: renamed =>
      updateList(places =>
        places.map(place => (place.id === id ? renamed : place))
      ),
  });
}

export function useDeleteSavedPlace(place: SavedPlace) {
  const { api, stores } = useAppContext();
  const updateList = useListUpdate<SavedPlace>(queryKeys.savedPlaces);
  return useMutation({
    mutationFn: () => deleteSavedPlace(api, place.id).catch(ignoreNotFound),
    onSuccess() {
      stores.recentPlaces.getState().removePlace(place);
      updateList(places => places.filter(({ id }) => id !== place.id));
    },
  });
}
