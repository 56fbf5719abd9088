// Changes the rider's name and phone number.

import { FormikProvider, useFormik } from 'formik';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ContactFields } from '../../components/ContactFields';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { createContactSchema } from '../../helpers/formSchemas';
import { formatLocalPhoneNumber } from '../../helpers/phoneNumbers';
import { createValidator } from '../../helpers/validation';
import { useArea } from '../../hooks/useArea';
import { useGoBackWhenSaved } from '../../hooks/useGoBackWhenSaved';
import { useSaveContact } from '../../hooks/useSaveContact';
import { useUser } from '../../hooks/useUser';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { data: user } = useUser();
  const { countryCode } = useArea();
  const schema = createContactSchema(t, countryCode);
  const { saveContact, isSaved, error } = useSaveContact();
  const form = useFormik({
    initialValues: {
      name: user?.name ?? '',
      phone: formatLocalPhoneNumber(user?.phone ?? '', countryCode),
    },
    validate: createValidator(schema),
    onSubmit: (values, helpers) => saveContact(schema.parse(values), helpers),
  });
  useGoBackWhenSaved(isSaved);

  return (
    <Screen
      title={t('profile.contact.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('common.save')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <FormikProvider value={form}>
        <ContactFields />
      </FormikProvider>
      <Notice
        tone="neutral"
        icon={Mail}
        title={user?.email}
        message={t('profile.contact.emailNote')}
      />
      <DiscardGuard hasUnsavedChanges={form.dirty && !isSaved} />
    </Screen>
  );
}
