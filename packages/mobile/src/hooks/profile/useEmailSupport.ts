// Starts an e-mail to the operator.

import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAppStore } from '../useAppContext';
import { useArea } from '../useArea';

/** On a phone without a mail app, the returned function shows the address. */
export function useEmailSupport(): () => Promise<void> {
  const { t } = useTranslation();
  const { email } = useArea().operator;
  const showBanner = useAppStore('banner', state => state.showBanner);

  return () =>
    Linking.openURL(`mailto:${email}`).catch(() =>
      showBanner({
        tone: 'accent',
        icon: Mail,
        title: t('profile.help.sendEmail'),
        message: email,
      })
    );
}
