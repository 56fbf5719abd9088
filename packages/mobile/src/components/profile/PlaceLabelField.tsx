// The field for a saved place's name in the surrounding Formik form.

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormField } from '../FormField';

type PlaceLabelFieldProps = {
  autoFocus: boolean;
};

export function PlaceLabelField({ autoFocus }: PlaceLabelFieldProps) {
  const { t } = useTranslation();
  const { submitForm, isSubmitting } = useFormikContext();
  return (
    <FormField
      name="label"
      label={t('profile.savedPlaces.label')}
      placeholder={t('profile.savedPlaces.labelPlaceholder')}
      autoFocus={autoFocus}
      autoCapitalize="sentences"
      autoComplete="off"
      enterKeyHint="done"
      onSubmitEditing={isSubmitting ? undefined : () => void submitForm()}
    />
  );
}
