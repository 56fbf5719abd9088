// The rider's saved places.

import { unwrapResult, type ApiClient } from './client';
import type { SavedPlaceInput } from './types';

export function listSavedPlaces(api: ApiClient) {
  return unwrapResult(api.GET('/saved-places'));
}

export function createSavedPlace(api: ApiClient, place: SavedPlaceInput) {
  return unwrapResult(api.POST('/saved-places', { body: place }));
}

export function renameSavedPlace(api: ApiClient, id: string, label: string) {
  return unwrapResult(
    api.PATCH('/saved-places/{id}', {
      params: { path: { id } },
      body: { label },
    })
  );
}

export function deleteSavedPlace(api: ApiClient, id: string) {
  return unwrapResult(
    api.DELETE('/saved-places/{id}', { params: { path: { id } } })
  );
}
