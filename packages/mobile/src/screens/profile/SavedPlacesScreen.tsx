// Lists, adds, renames and deletes the rider's saved places.

import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { DeletePlaceSheet } from '../../components/profile/DeletePlaceSheet';
import { RenamePlaceSheet } from '../../components/profile/RenamePlaceSheet';
import { SavedPlaceList } from '../../components/profile/SavedPlaceList';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import type { ScreenProps } from '../../navigation/types';
import type { SavedPlace } from '../../services/types';

export function SavedPlacesScreen({ navigation }: ScreenProps<'SavedPlaces'>) {
  const { t } = useTranslation();
  const placesQuery = useSavedPlaces();
  const refreshControl = useRefreshControl(placesQuery.refetch);
  const [placeToRename, setPlaceToRename] = useState<SavedPlace | null>(null);
  const [placeToDelete, setPlaceToDelete] = useState<SavedPlace | null>(null);

  function handleAdd(label?: string) {
    navigation.navigate('AddressSearch', { purpose: 'savedPlace', label });
  }

  function renderPlaces(places: SavedPlace[]) {
    const list = (
      <SavedPlaceList
        places={places}
        onAdd={handleAdd}
        onRename={setPlaceToRename}
        onDelete={setPlaceToDelete}
      />
    );
    return places.length > 0 ? (
      list
    ) : (
      <EmptyState
        icon={House}
        title={t('profile.savedPlaces.emptyTitle')}
        message={t('profile.savedPlaces.emptyMessage')}
      >
        {list}
      </EmptyState>
    );
  }

  return (
    <Screen
      title={t('profile.savedPlaces.title')}
      refreshControl={refreshControl}
      footer={
        placesQuery.data && (
          <Button
            icon={Plus}
            label={t('profile.savedPlaces.add')}
            onPress={() => handleAdd()}
          />
        )
      }
    >
      <QueryContent query={placesQuery} skeletonShape="cards">
        {renderPlaces}
      </QueryContent>
      {placeToRename && (
        <RenamePlaceSheet
          place={placeToRename}
          onClose={() => setPlaceToRename(null)}
        />
      )}
      {placeToDelete && (
        <DeletePlaceSheet
          place={placeToDelete}
          onClose={() => setPlaceToDelete(null)}
        />
      )}
    </Screen>
  );
}
