// Rows for places that the rider chose lately.

import Clock from 'lucide-react-native/icons/clock';

import type { TripEnd } from '../../stores/tripDraftStore';
import { PlaceRow } from './PlaceRow';

type RecentPlaceRowsProps = {
  places: TripEnd[];
  onSelect: (place: TripEnd) => unknown;
};

export function RecentPlaceRows({ places, onSelect }: RecentPlaceRowsProps) {
  return places.map(place => (
    <PlaceRow
      key={`${place.lat},${place.lng}`}
      icon={Clock}
      title={place.name}
      subtitle={place.detail}
      coordinate={place}
      onPress={() => onSelect(place)}
    />
  ));
}
