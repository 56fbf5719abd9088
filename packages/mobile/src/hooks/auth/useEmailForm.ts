// The form that requests a sign-in code and opens the code screen.

import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createEmailSchema } from '../../helpers/formSchemas';
import { createValidator } from '../../helpers/validation';
import { hasFieldError, isEarlyResend } from '../../services/errors';
import { useRequestCode } from './useRequestCode';

export function useEmailForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const request = useRequestCode();
  const [lastRecipient, setLastRecipient] = useState<string | null>(null);
  const schema = createEmailSchema(t);

  function openCodeScreen(email: string) {
    request.reset();
    setLastRecipient(email);
    navigation.navigate('SignInCode', { email });
  }

  const form = useFormik({
    initialValues: { email: '' },
    validate: createValidator(schema),
    async onSubmit(values, { setFieldError }) {
      const { email } = schema.parse(values);
      try {
        await request.mutateAsync(email);
        openCodeScreen(email);
      } catch (error) {
        if (hasFieldError(error, 'email')) {
          setFieldError('email', t('auth.email.invalid'));
        } else if (isEarlyResend(error) && email === lastRecipient) {
          // The rider came back from the code screen; that code is still valid.
          openCodeScreen(email);
        }
      }
    },
  });

  return {
    form,
    /** A failure that the field does not show. */
    error: hasFieldError(request.error, 'email') ? null : request.error,
  };
}
