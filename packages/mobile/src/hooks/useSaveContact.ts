// Saves a form's name and phone, and reports a refused number at its field.

import type { FormikHelpers } from 'formik';
import { useTranslation } from 'react-i18next';

import type { ContactValues } from '../helpers/formSchemas';
import { hasFieldError } from '../services/errors';
import type { UserChanges } from '../services/types';
import { useUpdateUser } from './useUser';

export function useSaveContact() {
  const { t } = useTranslation();
  const update = useUpdateUser();

  async function saveContact(
    changes: UserChanges,
    { setFieldError }: Pick<FormikHelpers<ContactValues>, 'setFieldError'>
  ) {
    await update.mutateAsync(changes).catch((error: unknown) => {
      if (hasFieldError(error, 'phone')) {
        setFieldError('phone', t('profile.contact.phoneInvalid'));
      }
    });
  }

  return {
    saveContact,
    isSaved: update.isSuccess,
    /** A failure that no field shows. */
    error: hasFieldError(update.error, 'phone') ? null : update.error,
  };
}
