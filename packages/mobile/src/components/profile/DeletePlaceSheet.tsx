// Asks before deleting a saved place.

import { useTranslation } from 'react-i18next';

import { useDeleteSavedPlace } from '../../hooks/profile/useSavedPlaceChanges';
import type { SavedPlace } from '../../services/types';
import { ConfirmSheet } from '../ConfirmSheet';
import { ErrorNotice } from '../ErrorNotice';

type DeletePlaceSheetProps = {
  place: SavedPlace;
  onClose: () => void;
};

export function DeletePlaceSheet({ place, onClose }: DeletePlaceSheetProps) {
  const { t } = useTranslation();
  const deletion = useDeleteSavedPlace(place);
  const { label, address } = place;

  return (
    <ConfirmSheet
      isVisible
      title={t('profile.savedPlaces.deleteTitle', { label })}
      message={t('profile.savedPlaces.deleteMessage', { address })}
      confirmButton={{
        label: t('profile.savedPlaces.delete'),
        isLoading: deletion.isPending,
        onPress: () => deletion.mutate(undefined, { onSuccess: onClose }),
      }}
      onCancel={onClose}
    >
      <ErrorNotice error={deletion.error} />
    </ConfirmSheet>
  );
}
