// The name and phone fields of the surrounding Formik form.

import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { ContactValues } from '../../helpers/profile/formSchemas';
import { FormField } from '../FormField';

export function ContactFields() {
  const { t } = useTranslation();
  const { errors, isSubmitting, submitCount } =
    useFormikContext<ContactValues>();
  const nameInput = useRef<TextInput>(null);
  const phoneInput = useRef<TextInput>(null);

  // Focusing scrolls the error into view, which a small screen may not show.
  const focusInvalidField = useEffectEvent(() => {
    if (errors.name) {
      nameInput.current?.focus();
    } else if (errors.phone) {
      phoneInput.current?.focus();
    }
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      focusInvalidField();
    }
  }, [submitCount, isSubmitting]);

  return (
    <>
      <FormField
        ref={nameInput}
        name="name"
        label={t('profile.contact.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneInput.current?.focus()}
      />
      <FormField
        ref={phoneInput}
        name="phone"
        label={t('profile.contact.phone')}
        hint={t('profile.contact.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
      />
    </>
  );
}
