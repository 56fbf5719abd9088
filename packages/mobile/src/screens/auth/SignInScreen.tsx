// Sign-in for a guest, who returns to the previous screen afterwards.

import { useTranslation } from 'react-i18next';

import { EmailForm } from '../../components/auth/EmailForm';
import { LegalLinks } from '../../components/auth/LegalLinks';
import { StepHeading } from '../../components/auth/StepHeading';
import { Screen } from '../../components/Screen';

export function SignInScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StepHeading
        title={t('auth.signIn.title')}
        message={t('auth.signIn.message')}
      />
      <EmailForm autoFocus />
      <LegalLinks />
    </Screen>
  );
}
