// Rows for saved places in address search.

import { convertSavedPlace } from '../../helpers/booking/tripEnds';
import type { SavedPlace } from '../../services/types';
import type { TripEnd } from '../../stores/tripDraftStore';
import { SAVED_PLACE_ICONS } from '../placeIcons';
import { PlaceRow } from './PlaceRow';

type SavedPlaceRowsProps = {
  places: SavedPlace[];
  onSelect: (place: TripEnd) => unknown;
};

export function SavedPlaceRows({ places, onSelect }: SavedPlaceRowsProps) {
  return places.map(place => (
    <PlaceRow
      key={place.id}
      icon={SAVED_PLACE_ICONS[place.kind]}
      iconTone="accent"
      title={place.label}
      subtitle={place.address}
      coordinate={place}
      onPress={() => onSelect(convertSavedPlace(place))}
    />
  ));
}
