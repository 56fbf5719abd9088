// Renames a saved place.

import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceLabelForm } from '../../hooks/profile/usePlaceLabelForm';
import { useRenameSavedPlace } from '../../hooks/profile/useSavedPlaceChanges';
import type { SavedPlace } from '../../services/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DialogSheet } from '../DialogSheet';
import { ErrorNotice } from '../ErrorNotice';
import { PlaceLabelField } from './PlaceLabelField';

type RenamePlaceSheetProps = {
  place: SavedPlace;
  onClose: () => void;
};

export function RenamePlaceSheet({ place, onClose }: RenamePlaceSheetProps) {
  const { t } = useTranslation();
  const rename = useRenameSavedPlace(place);
  const form = usePlaceLabelForm(place.label, label =>
    rename.mutateAsync(label).then(onClose)
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const keepEditing = () => setIsConfirmingDiscard(false);

  // Both variants share one modal: if two stacked modals unmount together,
  // iOS may dismiss only the upper one, and the other then blocks the screen.
  if (isConfirmingDiscard) {
    return (
      <DialogSheet
        isVisible
        title={t('common.discard.title')}
        onClose={keepEditing}
      >
        <AppText color="secondaryText">{t('common.discard.message')}</AppText>
        <Button
          variant="destructive"
          label={t('common.discard.confirm')}
          onPress={onClose}
        />
        <Button label={t('common.discard.keep')} onPress={keepEditing} />
      </DialogSheet>
    );
  }

  return (
    <DialogSheet
      isVisible
      title={t('profile.savedPlaces.renameTitle')}
      onClose={form.dirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <AppText color="secondaryText">{place.address}</AppText>
      <FormikProvider value={form}>
        <PlaceLabelField autoFocus />
      </FormikProvider>
      <ErrorNotice error={rename.error} />
      <Button
        label={t('common.save')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </DialogSheet>
  );
}
