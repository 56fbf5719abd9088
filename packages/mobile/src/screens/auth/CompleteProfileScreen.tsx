// Asks a new rider for name, phone and the terms, and others for changed terms.

import { usePreventRemove } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { StepHeading } from '../../components/auth/StepHeading';
import { TermsField } from '../../components/auth/TermsField';
import { Button } from '../../components/Button';
import { ContactFields } from '../../components/ContactFields';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import { useFirstProfileForm } from '../../hooks/auth/useFirstProfileForm';
import { useUser } from '../../hooks/useUser';
import type { User } from '../../services/types';

type FirstProfileFormProps = {
  user: User;
};

function FirstProfileForm({ user }: FirstProfileFormProps) {
  const { t } = useTranslation();
  const { form, hasOutdatedTerms, error } = useFirstProfileForm(user);
  const hasContact = Boolean(user.name && user.phone);

  function handleSubmit() {
    // The keyboard would cover the checkbox and its error.
    Keyboard.dismiss();
    return form.submitForm();
  }

  return (
    <FormikProvider value={form}>
      <Screen
        canGoBack={false}
        footer={
          <>
            {hasOutdatedTerms && (
              <Notice tone="warning" message={t('auth.terms.outdated')} />
            )}
            <ErrorNotice error={error} />
            <Button
              label={t('auth.firstProfile.submit')}
              isLoading={form.isSubmitting}
              onPress={handleSubmit}
            />
          </>
        }
      >
        {hasContact ? (
          <EmptyState
            icon={FileText}
            title={t('auth.terms.changedTitle')}
            message={t('auth.terms.changedMessage')}
          />
        ) : (
          <>
            <StepHeading
              title={t('auth.firstProfile.title')}
              message={t('auth.firstProfile.message')}
            />
            <ContactFields />
          </>
        )}
        <TermsField />
        <View style={styles.signOut}>
          <SignOutButton variant="plain" />
        </View>
      </Screen>
    </FormikProvider>
  );
}

export function CompleteProfileScreen() {
  const { data: user } = useUser();
  // Going back is ignored. The navigator removes the screen once it is saved.
  usePreventRemove(true, () => undefined);
  return user ? <FirstProfileForm user={user} /> : null;
}

const styles = StyleSheet.create({
  signOut: { marginTop: 'auto' },
});
