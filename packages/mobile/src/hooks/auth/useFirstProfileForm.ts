// The form with which a rider completes the profile and accepts the terms.

import { useFormik } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { createFirstProfileSchema } from '../../helpers/formSchemas';
import { createValidator } from '../../helpers/validation';
import { hasFieldError } from '../../services/errors';
import type { User } from '../../services/types';
import { useArea, useAreaQuery } from '../useArea';
import { useSaveContact } from '../useSaveContact';

export function useFirstProfileForm(user: User) {
  const { t } = useTranslation();
  const { countryCode, termsVersion } = useArea();
  const { refetch: refetchArea } = useAreaQuery();
  const { saveContact, error } = useSaveContact();
  const schema = createFirstProfileSchema(t, countryCode);

  const form = useFormik({
    initialValues: {
      name: user.name ?? '',
      phone: user.phone ?? '',
      hasAcceptedTerms: false,
    },
    validate: createValidator(schema),
    onSubmit(values, helpers) {
      const { name, phone } = schema.parse(values);
      return saveContact(
        { name, phone, acceptedTermsVersion: termsVersion },
        helpers
      );
    },
  });

  // The cached area named a version of the terms that has been replaced.
  const hasOutdatedTerms = hasFieldError(error, 'acceptedTermsVersion');
  const { setFieldValue } = form;
  useEffect(() => {
    if (hasOutdatedTerms) {
      void refetchArea();
      void setFieldValue('hasAcceptedTerms', false, false);
    }
  }, [hasOutdatedTerms, refetchArea, setFieldValue]);

  return { form, hasOutdatedTerms, error: hasOutdatedTerms ? null : error };
}
