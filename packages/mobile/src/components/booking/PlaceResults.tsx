// The saved places and search results that match the typed text.

import type { TFunction } from 'i18next';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { convertPlace } from '../../helpers/booking/tripEnds';
import { usePlaceSearch } from '../../hooks/booking/usePlaceSearch';
import { useRiderLocation } from '../../hooks/booking/useRiderLocation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useArea } from '../../hooks/useArea';
import type { Place, SavedPlace } from '../../services/types';
import type { TripEnd } from '../../stores/tripDraftStore';
import { EmptyState } from '../EmptyState';
import { getPlaceIcon } from '../placeIcons';
import { QueryContent } from '../QueryContent';
import { PlaceRow } from './PlaceRow';
import { PlaceSection } from './PlaceSection';
import { SavedPlaceRows } from './SavedPlaceRows';

type PlaceResultsProps = {
  text: string;
  savedPlaces: SavedPlace[] | undefined;
  onSelectSavedPlace: (place: TripEnd) => unknown;
  onSelectPlace: (place: TripEnd) => unknown;
};

export function PlaceResults({
  text,
  savedPlaces = [],
  onSelectSavedPlace,
  onSelectPlace,
}: PlaceResultsProps) {
  const { t } = useTranslation();
  const area = useArea();
  const query = usePlaceSearch(text, useRiderLocation().position);
  const savedMatches = savedPlaces.filter(({ label }) =>
    label.toLowerCase().startsWith(text.toLowerCase())
  );
  const count = query.data && query.data.places.length + savedMatches.length;
  useAnnouncement(
    count === undefined ? null : t('booking.search.resultCount', { count })
  );

  if (query.data && count === 0) {
    return (
      <PlaceSection>
        <EmptyState
          icon={SearchX}
          title={t('booking.search.noResultsTitle')}
          message={t('booking.search.noResults', {
            text: query.data.text,
            area: area.name,
          })}
          isCompact
        />
      </PlaceSection>
    );
  }

  return (
    <PlaceSection title={count ? t('booking.search.results') : undefined}>
      <SavedPlaceRows places={savedMatches} onSelect={onSelectSavedPlace} />
      <QueryContent query={query} isCompact>
        {({ places }) =>
          places.map(place => (
            <PlaceRow
              key={`${place.name},${place.kind},${place.lat},${place.lng}`}
              icon={getPlaceIcon(place)}
              title={place.name}
              subtitle={describePlace(place, t)}
              coordinate={place}
              onPress={() => onSelectPlace(convertPlace(place))}
            />
          ))
        }
      </QueryContent>
    </PlaceSection>
  );
}

function describePlace({ kind, street }: Place, t: TFunction): string {
  const isKindNamed =
    kind === 'street' || kind === 'stop' || kind === 'station';
  return [isKindNamed && t(`booking.search.kind.${kind}`), street]
    .filter(Boolean)
    .join(' · ');
}
