// The name and phone fields of the surrounding Formik form.

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormField } from '../FormField';

export function ContactFields() {
  const { t } = useTranslation();
  const phoneInput = useRef<TextInput>(null);
  return (
    <>
      <FormField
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
