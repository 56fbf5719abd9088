// Names the place that the rider chose in the search, and saves it.

import { FormikProvider } from 'formik';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SAVED_PLACE_ICONS } from '../../components/placeIcons';
import { PlaceLabelField } from '../../components/profile/PlaceLabelField';
import { Screen } from '../../components/Screen';
import {
  listMissingShortcuts,
  type ShortcutKind,
} from '../../helpers/savedPlaces';
import { usePlaceLabelForm } from '../../hooks/profile/usePlaceLabelForm';
import { useAddSavedPlace } from '../../hooks/profile/useSavedPlaceChanges';
import { useGoBackWhenSaved } from '../../hooks/useGoBackWhenSaved';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/errors';

export function AddSavedPlaceScreen({ route }: ScreenProps<'AddSavedPlace'>) {
  const { place, label: initialLabel = '' } = route.params;
  const { t } = useTranslation();
  const { data: savedPlaces = [] } = useSavedPlaces();
  const addition = useAddSavedPlace(place);
  const form = usePlaceLabelForm(initialLabel, addition.mutateAsync);
  useGoBackWhenSaved(addition.isSuccess);

  function renderSuggestion(kind: ShortcutKind) {
    const label = t(`booking.shortcuts.label.${kind}`);
    return (
      <Button
        key={kind}
        variant="secondary"
        icon={SAVED_PLACE_ICONS[kind]}
        label={label}
        onPress={() => void form.setFieldValue('label', label)}
      />
    );
  }

  return (
    <Screen
      title={t('profile.savedPlaces.addTitle')}
      footer={
        <>
          {hasErrorCode(addition.error, 'saved_place_limit_reached') ? (
            <Notice
              tone="warning"
              message={t('profile.savedPlaces.limitReached')}
            />
          ) : (
            <ErrorNotice error={addition.error} />
          )}
          <Button
            label={t('common.save')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ListGroup>
        <ListRow
          icon={MapPin}
          iconTone="accent"
          title={place.name}
          subtitle={place.detail}
        />
      </ListGroup>
      <FormikProvider value={form}>
        <PlaceLabelField autoFocus={!initialLabel} />
      </FormikProvider>
      {!initialLabel && (
        <ButtonRow>
          {listMissingShortcuts(savedPlaces).map(renderSuggestion)}
        </ButtonRow>
      )}
      <DiscardGuard hasUnsavedChanges={form.dirty && !addition.isSuccess} />
    </Screen>
  );
}
