// The e-mail field and the button that requests a sign-in code.

import { FormikProvider } from 'formik';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEmailForm } from '../../hooks/auth/useEmailForm';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { CodeRequestError } from './CodeRequestError';

type EmailFormProps = {
  autoFocus?: boolean;
};

export function EmailForm({ autoFocus = false }: EmailFormProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { form, error } = useEmailForm();

  return (
    <FormikProvider value={form}>
      <View style={styles.form}>
        <CodeRequestError error={error} />
        <FormField
          name="email"
          label={t('auth.email.label')}
          isLabelInline={!isLargeText}
          icon={isLargeText ? undefined : Mail}
          autoFocus={autoFocus}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={
            form.isSubmitting ? undefined : () => void form.submitForm()
          }
        />
        <Button
          label={t('auth.email.submit')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </View>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.m },
});
