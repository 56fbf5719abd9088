// The name and phone fields of the surrounding Formik form.

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useInvalidFieldFocus } from '../hooks/useInvalidFieldFocus';
import { FormField } from './FormField';

export function ContactFields() {
  const { t } = useTranslation();
  const nameInput = useRef<TextInput>(null);
  const phoneInput = useRef<TextInput>(null);

  useInvalidFieldFocus({ name: nameInput, phone: phoneInput });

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
