// What address search offers before anything is typed: saved and recent places.

import { StackActions, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { listMissingShortcuts } from '../../helpers/savedPlaces';
import { useRecentPlaces } from '../../hooks/booking/useRecentPlaces';
import { useArea } from '../../hooks/useArea';
import type { SavedPlace } from '../../services/types';
import type { TripEnd } from '../../stores/tripDraftStore';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { PlaceSection } from './PlaceSection';
import { RecentPlaceRows } from './RecentPlaceRows';
import { SavedPlaceRows } from './SavedPlaceRows';

type PlaceSuggestionsProps = {
  /** Undefined leaves out the section of saved places. */
  savedPlaces: SavedPlace[] | undefined;
  onSelectSavedPlace: (place: TripEnd) => unknown;
  onSelectPlace: (place: TripEnd) => unknown;
};

export function PlaceSuggestions({
  savedPlaces,
  onSelectSavedPlace,
  onSelectPlace,
}: PlaceSuggestionsProps) {
  const { t } = useTranslation();
  const area = useArea();
  const recentPlaces = useRecentPlaces();

  if (!savedPlaces && recentPlaces.length === 0) {
    return (
      <PlaceSection>
        <EmptyState
          icon={Search}
          title={t('booking.search.introTitle', { area: area.name })}
          message={t('booking.search.intro')}
          isCompact
        />
      </PlaceSection>
    );
  }

  return (
    <>
      {savedPlaces && (
        <PlaceSection title={t('booking.search.saved')}>
          <SavedPlaceRows places={savedPlaces} onSelect={onSelectSavedPlace} />
          <AddShortcutRow savedPlaces={savedPlaces} />
        </PlaceSection>
      )}
      {recentPlaces.length > 0 && (
        <PlaceSection title={t('booking.search.recent')}>
          <RecentPlaceRows places={recentPlaces} onSelect={onSelectPlace} />
        </PlaceSection>
      )}
    </>
  );
}

type AddShortcutRowProps = {
  savedPlaces: SavedPlace[];
};

function AddShortcutRow({ savedPlaces }: AddShortcutRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [missingKind, otherMissingKind] = listMissingShortcuts(savedPlaces);

  if (!missingKind) {
    return null;
  }
  const params = {
    purpose: 'savedPlace',
    label: t(`booking.shortcuts.label.${missingKind}`),
  };
  return (
    <ListRow
      icon={Plus}
      iconTone="accent"
      title={t(
        `booking.shortcuts.add.${otherMissingKind ? 'both' : missingKind}`
      )}
      subtitle={t('booking.shortcuts.addHint')}
      onPress={() =>
        navigation.dispatch(StackActions.push('AddressSearch', params))
      }
    />
  );
}
